export interface Paper {
	title: string
	issuer: string
	rows: [label: string, value: string][]
}

const lease = (rent: string): Paper => ({
	title: 'Lease',
	issuer: 'Harbour Lettings',
	rows: [
		['Property', '14 Quay Street'],
		['Tenant', 'Ada Marsh'],
		['Term', '12 months'],
		['Monthly rent', rent],
		['Deposit', '1,400.00'],
		['Notice', '2 months']
	]
})

/** Every name and figure is made up. */
export const PAPERS = {
	lease: lease('1,250.00'),
	revisedLease: lease('1,195.00'),
	payslip: {
		title: 'Payslip, December',
		issuer: 'Marsh and Daughters',
		rows: [
			['Salary', '3,400.00'],
			['Income tax', '-470.50'],
			['Pension', '-170.00'],
			['Net pay', '2,759.50']
		]
	},
	insurance: {
		title: 'Home insurance policy',
		issuer: 'Quayside Mutual',
		rows: [
			['Contents', '45,000.00'],
			['Excess', '250.00'],
			['Yearly premium', '184.20']
		]
	},
	bloodTest: {
		title: 'Blood test results',
		issuer: 'Riverside Clinic',
		rows: [
			['Haemoglobin', '138 g/L'],
			['Ferritin', '64 µg/L'],
			['Glucose', '4.9 mmol/L'],
			['Cholesterol', '4.4 mmol/L'],
			['Vitamin D', '71 nmol/L']
		]
	},
	referral: {
		title: 'Referral letter',
		issuer: 'Riverside Clinic',
		rows: [
			['Patient', 'Ada Marsh'],
			['Referred to', 'Physiotherapy'],
			['Urgency', 'Routine']
		]
	}
} satisfies Record<string, Paper>
