export const jpegSource = (base64: string) => ({
	uri: `data:image/jpeg;base64,${base64}`
})
