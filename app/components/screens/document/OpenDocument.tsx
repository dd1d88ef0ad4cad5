import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Maximize from 'lucide-react-native/icons/maximize-2'
import Minimize from 'lucide-react-native/icons/minimize-2'
import { useEffect, useState } from 'react'
import { ScrollView, View, useWindowDimensions } from 'react-native'

import { Pane } from '@/components/layout/Pane'
import { Header } from '@/components/layout/header/Header'
import { IconButton } from '@/components/ui/button/IconButton'
import { Segmented } from '@/components/ui/segmented/Segmented'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useMenu } from '@/hooks/useMenu'
import { useSession } from '@/hooks/useSession'

import { hasPreview } from '@/libs/file-type'
import { errorOf } from '@/services/documents/document-errors'
import type { DocumentView } from '@/store/documents/document-view'
import { cn } from '@/utils/cn'

import { documentMenu } from '../documents/document-menu'
import { wordFile } from '../documents/document-words'
import { useDocumentActions } from '../documents/useDocumentActions'
import { DocumentButtons } from './DocumentButtons'
import { FileError } from './FileError'
import { HolderList } from './HolderList'
import { Sender } from './Sender'
import { UnsentWork } from './UnsentWork'
import { UploadNote } from './UploadNote'
import { VersionList } from './VersionList'
import { VersionPreview } from './VersionPreview'

/** From this window width, the versions and holders fit beside the preview. */
const SIDE_PANEL_FROM = 1180

const PARTS = [
	{ value: false, label: 'Preview' },
	{ value: true, label: 'Details' }
]

export function OpenDocument({ document }: { document: DocumentView }) {
	const { platform } = useSession()
	const { back } = useAppNavigation()
	const openMenu = useMenu()
	const actions = useDocumentActions()
	const hasPanel = useWindowDimensions().width >= SIDE_PANEL_FROM
	const [wantsDetails, setWantsDetails] = useState(false)
	const [isEnlarged, setEnlarged] = useState(false)
	const [olderId, setOlderId] = useState<string>()

	const { title, problem, current } = document
	const version =
		document.versions.find(({ id }) => id === olderId) ?? current
	const canEnlarge = !problem && !!version && hasPreview(version.type)
	const isViewOnly = document.access?.permission === 'view'
	useEffect(
		() => (isViewOnly ? platform.screenGuard.blockCapture() : undefined),
		[isViewOnly, platform]
	)

	async function remove(documents: DocumentView[]) {
		const removed = await actions.remove(documents)
		if (removed) back()
		return removed
	}
	const items = documentMenu({ ...actions, remove }, document, {
		versionId: version?.id
	})
	const buttons = !problem && (
		<DocumentButtons
			document={document}
			versionId={version?.id}
			inHeader={hasPanel}
		/>
	)

	return (
		<>
			<Header
				title={title}
				subtitle={
					version &&
					`Version ${version.number} · ${wordFile(version)}${isViewOnly ? ' · view only' : ''}`
				}
			>
				{hasPanel && buttons}
				<IconButton
					label='More'
					icon={Ellipsis}
					onPress={event => openMenu({ title, items }, event)}
				/>
			</Header>
			<UnsentWork document={document} />
			{!hasPanel && (
				<Segmented
					label='Show'
					options={PARTS}
					value={wantsDetails}
					onChange={setWantsDetails}
					className='mx-4 my-2'
				/>
			)}
			<View className='flex-1 flex-row'>
				<Pane
					lendsFocus
					shown={hasPanel || !wantsDetails}
					className='flex-1'
				>
					{problem ? (
						<FileError error={errorOf(problem)} />
					) : (
						version && (
							<VersionPreview
								key={version.id}
								document={document}
								version={version}
							/>
						)
					)}
					<UploadNote document={document} />
					{hasPanel && canEnlarge && (
						<IconButton
							label={isEnlarged ? 'Show details' : 'Hide details'}
							icon={isEnlarged ? Minimize : Maximize}
							variant='quiet'
							size={18}
							className='absolute bottom-3 right-6 border border-line bg-surface'
							onPress={() => setEnlarged(!isEnlarged)}
						/>
					)}
				</Pane>
				{(hasPanel ? !(isEnlarged && canEnlarge) : wantsDetails) && (
					<View
						className={cn(
							'bg-canvas',
							hasPanel ? 'w-[300px]' : 'absolute inset-0'
						)}
					>
						<ScrollView contentContainerClassName='gap-4 p-4'>
							<VersionList
								document={document}
								shownId={version?.id}
								onShow={id => {
									setOlderId(
										id === current?.id ? undefined : id
									)
									setWantsDetails(false)
								}}
							/>
							{document.own ? (
								<HolderList document={document} />
							) : (
								<Sender document={document} />
							)}
						</ScrollView>
					</View>
				)}
			</View>
			{!hasPanel && buttons && (
				<View className='flex-row border-t border-line bg-surface px-2 py-1'>
					{buttons}
				</View>
			)}
		</>
	)
}
