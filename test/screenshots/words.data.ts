export const LONG_NAME =
	'Dr Maximiliana Featherstonehaugh-Cholmondeley of the Riverside Family Practice'
export const LONG_TITLE =
	'Assured shorthold tenancy agreement for the second-floor flat, with the inventory, both schedules and every amendment'
