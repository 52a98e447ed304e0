// These names are stored in the database and in backups. Add to them; never rename or remove one.

export const COLOUR_NAMES = ['orange', 'blue', 'purple', 'yellow', 'green', 'pink'] as const;
export type ColourName = (typeof COLOUR_NAMES)[number];

export const AVATAR_NAMES = [
  'fox',
  'bear',
  'owl',
  'frog',
  'cat',
  'rabbit',
  'panda',
  'penguin',
] as const;
export type AvatarName = (typeof AVATAR_NAMES)[number];

/** The icons of tasks and rewards, in the groups of the icon picker. */
export const ICON_GROUPS = {
  selfCare: ['bed', 'tooth', 'shower', 'soap', 'shirt', 'shoe', 'sun', 'moon', 'alarm', 'pill'],
  home: ['broom', 'basket', 'laundry', 'trash', 'recycle', 'spray', 'toys', 'house', 'cart', 'car'],
  food: [
    'cutlery',
    'bowl',
    'pot',
    'carrot',
    'cookie',
    'pizza',
    'iceCream',
    'popcorn',
    'cake',
    'water',
  ],
  learning: [
    'book',
    'books',
    'pencil',
    'backpack',
    'maths',
    'flask',
    'globe',
    'music',
    'palette',
    'puzzle',
  ],
  outdoors: ['dog', 'cat', 'fish', 'plant', 'tree', 'bicycle', 'ball', 'run', 'swim', 'tent'],
  fun: ['star', 'heart', 'people', 'chat', 'gift', 'ticket', 'dice', 'crown', 'television', 'game'],
} as const;

export const ICON_NAMES = Object.values(ICON_GROUPS).flat();
export type IconName = (typeof ICON_NAMES)[number];
