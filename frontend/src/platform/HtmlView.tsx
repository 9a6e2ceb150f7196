import type { ComponentType } from 'react';

export interface HtmlViewProps {
  title: string;
  html: string;
}

/** Phones have no view for HTML, and show a mail's text. */
export const HtmlView = undefined as ComponentType<HtmlViewProps> | undefined;
