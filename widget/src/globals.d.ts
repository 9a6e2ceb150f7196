/** The style sheet, which the build puts in. */
declare const WIDGET_STYLES: string;
