import type { FamilyId } from '../../domain/flavors/flavor-wheels';

export type ColorName =
  | 'paper'
  | 'page'
  | 'well'
  | 'ink'
  | 'ink2'
  | 'edge'
  | 'rule'
  | 'action'
  | 'onAction'
  | 'red'
  | 'gilt'
  | 'cover'
  | 'foil'
  | 'marginLine'
  | 'scrim';

export const STAMP_INKS = ['blue', 'teal', 'violet', 'carmine', 'green', 'sepia'] as const;
export type StampInk = (typeof STAMP_INKS)[number];

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  stampInks: Record<StampInk, string>;
  /** For shapes only: their contrast is too low for text. */
  familyColors: Record<FamilyId, string>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: {
    paper: '#F5EFE2',
    page: '#FCF9F1',
    well: '#EBE3D1',
    ink: '#221F1B',
    ink2: '#645B4E',
    edge: '#877C69',
    rule: '#DCD2BD',
    action: '#1F3558',
    onAction: '#FCF9F1',
    red: '#A3322C',
    gilt: '#7D5C17',
    cover: '#17253D',
    foil: '#DDC48E',
    marginLine: '#A3322C66',
    scrim: '#17140F73',
  },
  stampInks: {
    blue: '#27508F',
    teal: '#17646F',
    violet: '#5E4088',
    carmine: '#A62C34',
    green: '#33643A',
    sepia: '#87501B',
  },
  familyColors: {
    smoky: '#4A4F5A',
    woody: '#80552F',
    earthy: '#5E5A36',
    leather: '#A9562F',
    hay: '#9B7E1E',
    herbal: '#5F8248',
    floral: '#96649C',
    spice: '#B53F30',
    citrus: '#BD6D10',
    freshFruit: '#C95762',
    driedFruit: '#7A3050',
    sugar: '#AA7632',
    vanilla: '#8F7F5A',
    cocoa: '#573629',
    nutty: '#8A6C3C',
    bread: '#B1724E',
    spirits: '#3F6E7C',
    sweetness: '#BE5F72',
    saltiness: '#4C82A0',
    bitterness: '#4F5F3A',
    sourness: '#848520',
    body: '#4B4A75',
    bite: '#B8502C',
    moisture: '#3B877F',
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    paper: '#161411',
    page: '#211E19',
    well: '#312C25',
    ink: '#EEE6D5',
    ink2: '#B0A591',
    edge: '#897F6D',
    rule: '#3B352C',
    action: '#DDC48E',
    onAction: '#161411',
    red: '#E8897C',
    gilt: '#D4B46E',
    cover: '#17253D',
    foil: '#DDC48E',
    marginLine: '#E8897C66',
    scrim: '#000000A6',
  },
  stampInks: {
    blue: '#92B4EC',
    teal: '#74C2CB',
    violet: '#BBA3E3',
    carmine: '#EE8C86',
    green: '#94C596',
    sepia: '#DDAA6C',
  },
  familyColors: {
    smoky: '#9CA3B2',
    woody: '#BD8C5F',
    earthy: '#9C9868',
    leather: '#D9855B',
    hay: '#D6BB5E',
    herbal: '#92B678',
    floral: '#C598CB',
    spice: '#E5735F',
    citrus: '#F0A84E',
    freshFruit: '#EE8F97',
    driedFruit: '#BE7093',
    sugar: '#DDAE6E',
    vanilla: '#D9CAA3',
    cocoa: '#A57C6A',
    nutty: '#BC9F6C',
    bread: '#E0A886',
    spirits: '#78A9B8',
    sweetness: '#E795A5',
    saltiness: '#86B6D2',
    bitterness: '#92A578',
    sourness: '#C2C260',
    body: '#9B9ACF',
    bite: '#E88862',
    moisture: '#76BDB4',
  },
};

/** For content on the navy cover, which is the same in light and dark. */
export const COVER_THEME: Theme = {
  ...DARK_THEME,
  colors: { ...DARK_THEME.colors, paper: DARK_THEME.colors.cover, well: '#24365A' },
};
