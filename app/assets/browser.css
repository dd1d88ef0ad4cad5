/* What only browsers have. Phone bundles leave this file out. */

html {
	color-scheme: light dark;
	background: hsl(var(--canvas));
	scrollbar-color: hsl(var(--edge) / 0.6) transparent;
}

* {
	scrollbar-width: thin;
}

:root :focus-visible {
	outline: 2px solid hsl(var(--link));
	outline-offset: var(--focus-offset, -2px);
}

/* The frame around a text field shows its focus. */
:root .framed:focus-visible,
:root [tabindex='-1']:focus-visible {
	outline: none;
}

/* The build moves Tailwind's grey for placeholders on to the empty field too. */
:root ::placeholder,
:root :placeholder-shown {
	color: hsl(var(--soft));
}

::selection {
	background: hsl(var(--link) / 0.35);
}

@media (prefers-reduced-motion: no-preference) {
	.rising {
		animation: rise 160ms ease-out;
	}
}

@keyframes rise {
	from {
		transform: translateY(10px);
	}
}

/* Shown while the pointer is over its parent, or the keyboard's focus is on it. */
:root .on-hover:not(:focus-visible, :has(:focus-visible)) {
	opacity: 0;
	pointer-events: none;
}

/* Makes way for it. */
.hover-host:has(> .on-hover:focus-visible) .off-hover {
	opacity: 0;
}

@media (hover: hover) {
	.hover-host:hover .off-hover {
		opacity: 0;
	}

	:root :hover > .on-hover.on-hover {
		opacity: 1;
		pointer-events: auto;
	}
}

/* Safari on a phone zooms the page in on a field with smaller text. */
@supports (-webkit-touch-callout: none) {
	:root .framed {
		font-size: 16px;
	}
}
