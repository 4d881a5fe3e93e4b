/** Two or more dot-separated segments, or `android`, the framework's own package. */
export const PACKAGE_NAME_PATTERN = /^(?:android|[A-Za-z]\w*(?:\.[A-Za-z]\w*)+)$/;

/** A fully qualified class name. `$` separates a nested class. */
export const CLASS_NAME_PATTERN = /^[A-Za-z_][\w$]*(?:\.[\w$]+)+$/;
