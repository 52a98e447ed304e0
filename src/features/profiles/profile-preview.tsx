import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import type { ProfileInput } from '@/core/profiles/profile-schema';
import { Avatar } from '@/ui/components/avatar';
import { Card } from '@/ui/components/card';
import { Text } from '@/ui/components/text';
import { Row } from '@/ui/layout/stacks';

/** Shows the form's name, avatar and colour together. The fields already state them for screen readers. */
export function ProfilePreview({ control }: { control: Control<ProfileInput> }): ReactElement {
  const [name, avatar, colour] = useWatch({ control, name: ['name', 'avatar', 'colour'] });

  return (
    <Card aria-hidden tint={colour}>
      <Row gap="md">
        <Avatar profile={{ avatar, colour }} size={72} isOnTint />
        <Text variant="headline" numberOfLines={2}>
          {name.trim() === '' ? 'Hi there!' : `Hi, ${name.trim()}`}
        </Text>
      </Row>
    </Card>
  );
}
