/**
 * Why something is not allowed. A rule named `whyNot…` returns one of these, or null to allow it.
 * The code picks the text in `locales/`, and the params fill it in.
 */
export const problem = (code, params) => (params ? { code, params } : { code });
