function luminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((at) => {
    const share = parseInt(color.slice(at, at + 2), 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** White or black, whichever keeps WCAG's contrast of 4.5 on this `#rrggbb` ground. */
export function textColorOn(ground: string): string {
  return 1.05 / (luminance(ground) + 0.05) >= 4.5 ? '#ffffff' : '#000000';
}
