/** Stands for style sheets, and for the viewer page, which need not have been built. */
export default 1
