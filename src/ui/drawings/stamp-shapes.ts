import { buildDiamondPath, buildEllipsePath, joinSubpaths, type Placement } from './geometry';
import type { LetteringLayout } from './lettering';

/** Paths are centered on the origin, in a box of 200 (48 for the thumbnail). */
export interface StampShape {
  border: { outer: string; inner: string };
  thumbnailBorder: { outer: string; inner: string };
  thumbnailTextOffset?: number;
  rules: string;
  diamonds?: string;
  leaf?: Placement;
  house: LetteringLayout;
  country: LetteringLayout;
  date: LetteringLayout;
  code: LetteringLayout;
  caption?: LetteringLayout;
}

function buildTicketPath(x: number, y: number, notchRadius: number): string {
  const notch = `A${notchRadius} ${notchRadius} 0 0 0`;
  const insetX = x - notchRadius;
  const insetY = y - notchRadius;
  return (
    `M${-insetX} ${-y}H${insetX}${notch} ${x} ${-insetY}V${insetY}${notch} ${insetX} ${y}` +
    `H${-insetX}${notch} ${-x} ${insetY}V${-insetY}${notch} ${-insetX} ${-y}Z`
  );
}

function buildHexagonPath(x: number, y: number, cornerX: number): string {
  return `M${-cornerX} ${-y}H${cornerX}L${x} 0L${cornerX} ${y}H${-cornerX}L${-x} 0Z`;
}

function buildArchPath(radius: number, centerY: number, bottom: number): string {
  return `M${-radius} ${bottom}V${centerY}A${radius} ${radius} 0 0 1 ${radius} ${centerY}V${bottom}Z`;
}

function buildShieldPath(x: number, top: number, bottom: number): string {
  return (
    `M${-x} ${top}Q0 ${top * 1.26} ${x} ${top}V${bottom * 0.12}` +
    `C${x} ${bottom * 0.6} ${x / 2} ${bottom * 0.84} 0 ${bottom}` +
    `C${-x / 2} ${bottom * 0.84} ${-x} ${bottom * 0.6} ${-x} ${bottom * 0.12}Z`
  );
}

const ROUND_ARC = { radiusX: 72.5, radiusY: 72.5 };
const ROUND: StampShape = {
  border: { outer: buildEllipsePath(92), inner: buildEllipsePath(86.5) },
  thumbnailBorder: { outer: buildEllipsePath(21.5), inner: buildEllipsePath(19) },
  rules: 'M-56.5 -17A59 59 0 0 1 56.5 -17M-56.5 17A59 59 0 0 0 56.5 17M-84.5 -17H84.5M-84.5 17H84.5',
  diamonds: buildDiamondPath(0, 46, 2.6),
  leaf: { x: 0, y: -37, size: 28 },
  house: { y: 0, fontSize: 17, tracking: 4.5, maxWidth: 166, arc: { ...ROUND_ARC, side: 'top' } },
  country: { y: 0, fontSize: 13, tracking: 4.5, maxWidth: 166, arc: { ...ROUND_ARC, side: 'bottom' } },
  date: { y: 7.4, fontSize: 21, tracking: 0.5, maxWidth: 160 },
  code: { y: 33, fontSize: 12, tracking: 0, maxWidth: 87 },
};

const OVAL_ARC = { radiusX: 80.5, radiusY: 57 };
const OVAL: StampShape = {
  border: { outer: buildEllipsePath(98, 75), inner: buildEllipsePath(92.5, 69.5) },
  thumbnailBorder: { outer: buildEllipsePath(24, 19), inner: buildEllipsePath(21.5, 16.5) },
  rules: buildEllipsePath(69, 45),
  diamonds: buildDiamondPath(-81, 4, 3.2) + buildDiamondPath(81, 4, 3.2),
  house: { y: 0, fontSize: 14.5, tracking: 2.4, maxWidth: 174, arc: { ...OVAL_ARC, side: 'top' } },
  country: { y: 0, fontSize: 11.5, tracking: 2.4, maxWidth: 160, arc: { ...OVAL_ARC, side: 'bottom' } },
  date: { y: 6, fontSize: 18, tracking: 0, maxWidth: 124 },
  code: { y: 24, fontSize: 12, tracking: 0, maxWidth: 100 },
  caption: { y: -20, fontSize: 9, tracking: 3, maxWidth: 80 },
};

const TICKET_CHEVRONS = joinSubpaths(3, (row) => `M-81 ${row * 10 - 8}l5 5l5 -5M71 ${row * 10 - 8}l5 5l5 -5`);
const TICKET: StampShape = {
  border: { outer: buildTicketPath(95, 66, 12), inner: buildTicketPath(89.5, 60.5, 13) },
  thumbnailBorder: { outer: buildTicketPath(22, 17, 4), inner: buildTicketPath(19.5, 14.5, 4) },
  rules: `M-89 -25H89M-89 33H89M-63 -25V33M63 -25V33${TICKET_CHEVRONS}`,
  house: { y: -35, fontSize: 17, tracking: 0.6, maxWidth: 152 },
  country: { y: 51, fontSize: 11, tracking: 2.6, maxWidth: 140 },
  date: { y: 2, fontSize: 17.5, tracking: 0, maxWidth: 118 },
  code: { y: 21, fontSize: 12, tracking: 0.6, maxWidth: 114 },
};

const HEXAGON: StampShape = {
  border: { outer: buildHexagonPath(99, 70, 66), inner: buildHexagonPath(93, 64.5, 62.5) },
  thumbnailBorder: { outer: buildHexagonPath(24, 19, 15), inner: buildHexagonPath(21.1, 16.5, 13.3) },
  rules: 'M-86 -14H86M-83 20H83',
  diamonds: buildDiamondPath(-39, -49, 2.4) + buildDiamondPath(39, -49, 2.4),
  house: { y: -24, fontSize: 17, tracking: 0.6, maxWidth: 140 },
  country: { y: 55, fontSize: 11, tracking: 2.6, maxWidth: 120 },
  date: { y: 10.5, fontSize: 21, tracking: 0.5, maxWidth: 160 },
  code: { y: 38, fontSize: 12, tracking: 0.6, maxWidth: 134 },
  caption: { y: -46, fontSize: 9, tracking: 3, maxWidth: 66 },
};

const ARCH: StampShape = {
  border: { outer: buildArchPath(81, -8, 86), inner: buildArchPath(75.5, -8, 80.5) },
  thumbnailBorder: { outer: buildArchPath(20, -2, 21), inner: buildArchPath(17.5, -2, 18.5) },
  thumbnailTextOffset: 2,
  rules: 'M-47 0V-8A47 47 0 0 1 47 -8V0M-75 0H75M-75 56H75',
  leaf: { x: 0, y: -26, size: 34 },
  house: {
    y: -8,
    fontSize: 17,
    tracking: 4.5,
    maxWidth: 176,
    arc: { radiusX: 61, radiusY: 61, side: 'top' },
  },
  country: { y: 72.5, fontSize: 12, tracking: 4, maxWidth: 136 },
  date: { y: 27, fontSize: 20, tracking: 0, maxWidth: 140 },
  code: { y: 45, fontSize: 12, tracking: 0.6, maxWidth: 136 },
};

const SHIELD: StampShape = {
  border: { outer: buildShieldPath(83, -76, 96), inner: buildShieldPath(77.5, -71.5, 90) },
  thumbnailBorder: { outer: buildShieldPath(20, -18.5, 24), inner: buildShieldPath(17.5, -16.5, 21.2) },
  rules: 'M-77 -23H77M-77 13H77',
  leaf: { x: 0, y: 59, size: 32 },
  house: { y: -34, fontSize: 17, tracking: 0.6, maxWidth: 144 },
  country: { y: -58, fontSize: 11, tracking: 3, maxWidth: 136 },
  date: { y: 2.5, fontSize: 20.5, tracking: 0, maxWidth: 144 },
  code: { y: 32, fontSize: 12, tracking: 0.6, maxWidth: 132 },
};

const SHAPES_BY_COUNTRY: Record<string, StampShape> = {
  DK: ROUND,
  GB: OVAL,
  US: TICKET,
  DE: HEXAGON,
  JE: ARCH,
};

export function getStampShape(country: string | null): StampShape {
  return SHAPES_BY_COUNTRY[country ?? ''] ?? SHIELD;
}
