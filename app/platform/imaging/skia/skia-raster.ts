import type { SkImage, SkShader } from '@shopify/react-native-skia'

import type { Bytes } from '@/libs/bytes'
import type { Pixels } from '@/libs/scan/detect/detect-page'
import { type Size, homography, invert } from '@/libs/scan/geometry'
import { WHOLE_PHOTO, inPixels } from '@/libs/scan/page-edit'
import type { Raster } from '@/libs/scan/raster.interface'
import { pixelCount, scaleSize } from '@/libs/scan/size'

/** The twin of clean-pixels.ts. */
const CLEAN = `
uniform shader page;
uniform shader paper;
uniform float grey, sharpen, black, white, gamma;

half4 main(float2 at) {
	float3 pixel = page.eval(at).rgb;
	float around = page.eval(at - float2(1, 0)).g + page.eval(at + float2(1, 0)).g
		+ page.eval(at - float2(0, 1)).g + page.eval(at + float2(0, 1)).g;
	float3 lit = (pixel + sharpen * (4 * pixel.g - around)) / paper.eval(at).rgb;
	lit = mix(lit, float3(dot(lit, float3(0.3, 0.59, 0.11))), grey);
	return half4(pow(saturate((lit - black) / (white - black)), float3(gamma)), 1);
}`

/** Skia's calls block, so a picture is drawn this many pixels at a time. */
const BAND_PIXELS = 200_000

interface Disposable {
	dispose(): void
}
type Keep = <T extends Disposable>(made: T | null) => T

function sure<T>(made: T | null) {
	if (!made) throw new Error('Skia could not make the picture')
	return made
}

/** Disposes of all that `work` hands to `keep`. The garbage collector would be too late. */
async function tidily<T>(work: (keep: Keep) => Promise<T>) {
	const kept: Disposable[] = []
	try {
		return await work(made => {
			kept.unshift(sure(made))
			return sure(made)
		})
	} finally {
		for (const each of kept) each.dispose()
	}
}

const sizeOf = (image: SkImage) => ({
	width: image.width(),
	height: image.height()
})

/** Draws on the processor, because iOS stops an app's GPU work when it leaves the screen. */
export function createSkiaDecoder(
	library: typeof import('@shopify/react-native-skia'),
	pause: () => Promise<void>
) {
	const { Skia, FilterMode, MipmapMode, TileMode } = library
	const rgba = ({ width, height }: Size) => ({
		width,
		height,
		colorType: library.ColorType.RGBA_8888,
		alphaType: library.AlphaType.Unpremul
	})

	/** Stretches `corners` of an image over `size`. */
	function stretch(
		keep: Keep,
		image: SkImage,
		size: Size,
		corners = WHOLE_PHOTO,
		mipmaps = MipmapMode.None
	) {
		const scales = [size.width, size.height, 1]
		const matrix = invert(homography(inPixels(corners, sizeOf(image)))).map(
			(value, index) => value * scales[Math.floor(index / 3)]!
		)
		return keep(
			image.makeShaderOptions(
				TileMode.Clamp,
				TileMode.Clamp,
				FilterMode.Linear,
				mipmaps,
				Skia.Matrix(matrix)
			)
		)
	}

	const paint = ({ width, height }: Size, shade: (keep: Keep) => SkShader) =>
		tidily(async keep => {
			const surface = keep(Skia.Surface.Make(width, height))
			const canvas = surface.getCanvas()
			const brush = keep(Skia.Paint())
			brush.setShader(shade(keep))
			canvas.clear(Skia.Color('white'))
			const band = Math.ceil(BAND_PIXELS / width)
			for (let top = 0; top < height; top += band) {
				canvas.drawRect(Skia.XYWHRect(0, top, width, band), brush)
				await pause()
			}
			return surface.makeImageSnapshot()
		})

	const shrunk = async (keep: Keep, image: SkImage, size: Size) =>
		pixelCount(size) < pixelCount(sizeOf(image))
			? keep(
					await paint(size, () =>
						stretch(
							keep,
							image,
							size,
							WHOLE_PHOTO,
							MipmapMode.Nearest
						)
					)
				)
			: image

	// `Data.fromBytes` takes the whole buffer behind a view, so it gets exact copies.
	const dataOf = (bytes: Pixels['data']) =>
		Skia.Data.fromBytes(new Uint8Array(bytes))

	const raster = (image: SkImage): Raster => ({
		...sizeOf(image),

		pixels: size =>
			tidily(async keep => {
				const small = await shrunk(keep, image, size)
				const data = sure(
					small.readPixels(0, 0, rgba(size))
				) as Uint8Array
				return { ...size, data }
			}),

		jpeg: (size, quality) =>
			tidily(
				async keep =>
					(await shrunk(keep, image, size)).encodeToBytes(
						library.ImageFormat.JPEG,
						Math.round(100 * quality)
					) as Bytes
			),

		flatten: (corners, size, scale) =>
			tidily(async keep => {
				const photo = await shrunk(
					keep,
					image,
					scaleSize(sizeOf(image), scale)
				)
				return raster(
					await paint(size, () => stretch(keep, photo, size, corners))
				)
			}),

		async clean({ paper, grey, sharpen, black, white, gamma }) {
			const size = sizeOf(image)
			const cleaned = await paint(size, keep => {
				const bare = keep(
					Skia.Image.MakeImage(
						rgba(paper),
						keep(dataOf(paper.data)),
						4 * paper.width
					)
				)
				return keep(
					keep(Skia.RuntimeEffect.Make(CLEAN)).makeShaderWithChildren(
						[Number(grey), sharpen, black, white, gamma],
						[stretch(keep, image, size), stretch(keep, bare, size)]
					)
				)
			})
			image.dispose()
			image = cleaned
		},

		release: () => image.dispose()
	})

	/** Takes an upright JPEG or PNG. Drawing it at once keeps Skia from decoding it again later. */
	return (file: Bytes) =>
		tidily(async keep => {
			const encoded = keep(
				Skia.Image.MakeImageFromEncoded(keep(dataOf(file)))
			)
			const surface = keep(
				Skia.Surface.Make(encoded.width(), encoded.height())
			)
			const canvas = surface.getCanvas()
			canvas.clear(Skia.Color('white'))
			canvas.drawImage(encoded, 0, 0)
			return raster(surface.makeImageSnapshot())
		})
}
