@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

/* The page is see-through: the app draws the backdrop in its theme. */
:root {
	color-scheme: light;
	--neutral: 250 10% 50%;
}

body {
	margin: 0;
	overflow: hidden;
	font-family: system-ui, sans-serif;
}

#stage {
	position: absolute;
	inset: 0;
	overflow: auto;
	scrollbar-gutter: stable both-edges;
	scrollbar-width: thin;
	scrollbar-color: hsl(var(--neutral) / 0.6) transparent;
	touch-action: pan-x pan-y;
	outline-offset: -2px;
}

/* The side margins take in the scrollbar. The one below clears the app's zoom bar. */
#sheet {
	box-sizing: border-box;
	width: fit-content;
	min-width: 100%;
	padding: 16px calc(16px - (100vw - 100%) / 2) 72px;
}

#sheet .page,
#sheet > img {
	background-color: white;
	box-shadow: 0 0 0 1px hsl(var(--neutral) / 0.3);
}

.page.undrawn::before {
	content: 'Part of this page is damaged and could not be drawn.';
	position: absolute;
	inset: 0 0 auto;
	z-index: 5;
	padding: 12px;
	background: black;
	color: white;
	text-align: center;
}

.picture {
	display: grid;
	place-items: center;
	min-height: 100%;
}

.watermark {
	position: fixed;
	inset: -50vmax;
	z-index: 10;
	display: flex;
	flex-wrap: wrap;
	place-content: center;
	gap: 12vmax 6vmax;
	rotate: -30deg;
	color: hsl(var(--neutral) / 0.35);
	font-size: max(15px, 1.8vmax);
	font-weight: 600;
	white-space: nowrap;
	pointer-events: none;
}

.viewOnly * {
	user-select: none !important;
	-webkit-touch-callout: none;
}

.viewOnly :is(.textLayer, #sheet > img) {
	pointer-events: none;
}

@media print {
	.viewOnly {
		display: none;
	}
}
