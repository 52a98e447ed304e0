import { COLOUR_NAMES } from '@/core/pictures';
import { buildProfile } from '@test/builders';

import { buildNewProfile } from './new-profile';

describe('buildNewProfile', () => {
  it('picks the first unused avatar and colour', () => {
    const profiles = [
      buildProfile({ avatar: 'fox', colour: 'orange' }),
      buildProfile({ avatar: 'owl', colour: 'blue' }),
    ];

    expect(buildNewProfile('id', profiles)).toMatchObject({ avatar: 'bear', colour: 'purple' });
  });

  it('picks the least used colour when every colour is in use', () => {
    const colours = [...COLOUR_NAMES, 'orange'] as const;
    const profiles = colours.map((colour) => buildProfile({ colour }));

    expect(buildNewProfile('id', profiles).colour).toBe('blue');
  });
});
