import { View } from 'react-native'

import { cn } from '@/utils/cn'

import { Card } from '../list/Card'

/** Stands in for a list's rows while they load. */
export function Skeleton({ rows = 5, round = false }) {
	return (
		<View
			accessible
			role='progressbar'
			aria-label='Loading'
			className='web:motion-safe:animate-pulse'
		>
			<Card>
				{Array.from({ length: rows }, (_, row) => (
					<View
						key={row}
						className='flex-row items-center gap-3 px-3.5 py-3'
					>
						<View
							className={cn(
								'h-11 bg-raised',
								round ? 'w-11 rounded-full' : 'w-9 rounded'
							)}
						/>
						<View className='flex-1 gap-2'>
							<View
								className={cn(
									'h-3 rounded-full bg-raised',
									row % 2 ? 'w-1/2' : 'w-2/3'
								)}
							/>
							<View className='h-2.5 w-1/3 rounded-full bg-raised' />
						</View>
					</View>
				))}
			</Card>
		</View>
	)
}
