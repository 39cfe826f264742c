import { moved, type Layer } from './svg.ts';

export interface Label {
  text: string;
  x: number;
  y: number;
}

/** A study before it is rasterised. Labels stay apart because SVG text needs the host's fonts. */
export interface Drawing {
  width: number;
  height: number;
  medium: 'paper' | 'film' | 'ultrasound';
  body: string;
  labels: Label[];
}

/** A film drawn about its vertical midline, with a side marker on the viewer's left. */
export function film(width: number, height: number, marker: string, ...layers: Layer[]): Drawing {
  const labels = marker ? [{ text: marker, x: 28, y: 28 }] : [];
  return { width, height, medium: 'film', body: moved(width / 2, 0, ...layers), labels };
}
