import type { Icon } from 'phosphor-react-native';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PhotoPickResult, PhotoSource } from '@/core/services/photos';
import { ReportPhoto } from '@/features/common/report-photo';
import { useAction } from '@/features/common/use-action';
import { Banner } from '@/ui/components/banner';
import { Card } from '@/ui/components/card';
import { IconButton } from '@/ui/components/icon-button';
import { Text } from '@/ui/components/text';
import { Field } from '@/ui/forms/field';
import { Row } from '@/ui/layout/stacks';
import { Touchable } from '@/ui/motion/touchable';
import { useTheme } from '@/ui/theme/theme';
import { spacing } from '@/ui/theme/tokens';

const SOURCES: { source: PhotoSource; label: string; icon: Icon }[] = [
  { source: 'camera', label: 'Take a photo', icon: CameraIcon },
  { source: 'gallery', label: 'Choose one', icon: ImagesIcon },
];

const DENIED_MESSAGES: Record<PhotoSource, string> = {
  camera:
    'The camera is off for this app. You can send this without a photo, or ask a parent to allow it in the device’s settings.',
  gallery:
    'Photos are off for this app. You can send this without one, or ask a parent to allow them in the device’s settings.',
};

interface PhotoFieldProps {
  fileName: string | null;
  pickPhoto: (source: PhotoSource) => Promise<PhotoPickResult>;
  onChange: (fileName: string | null) => void;
}

export function PhotoField({ fileName, pickPhoto, onChange }: PhotoFieldProps): ReactElement {
  const { colors } = useTheme();
  const [warning, setWarning] = useState<string>();
  const pickAction = useAction(
    async (source: PhotoSource) => {
      const result = await pickPhoto(source);
      setWarning(result.status === 'denied' ? DENIED_MESSAGES[source] : undefined);
      if (result.status === 'saved') {
        onChange(result.fileName);
      }
    },
    { onError: setWarning },
  );

  return (
    <Field label="Photo" isOptional>
      {fileName === null ? (
        <Row gap="sm" align="stretch">
          {SOURCES.map(({ source, label, icon: SourceIcon }) => (
            <Touchable
              key={source}
              disabled={pickAction.isPending}
              onPress={() => pickAction.run(source)}
              style={styles.source}
            >
              <Card style={styles.sourceCard}>
                <SourceIcon size={28} weight="duotone" color={colors.primary} />
                <Text variant="label" color="primary" align="center">
                  {label}
                </Text>
              </Card>
            </Touchable>
          ))}
        </Row>
      ) : (
        <View>
          <ReportPhoto fileName={fileName} />
          <View style={styles.removeButton}>
            <IconButton
              icon={TrashIcon}
              label="Remove the photo"
              variant="danger"
              onPress={() => onChange(null)}
            />
          </View>
        </View>
      )}
      {warning !== undefined && (
        <Banner tone="warning" title="No photo this time" message={warning} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  source: { flex: 1 },
  sourceCard: { flexGrow: 1, alignItems: 'center', gap: spacing.xxs },
  removeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
