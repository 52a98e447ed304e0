import { Image } from 'expo-image';
import { ImageBrokenIcon } from 'phosphor-react-native/src/icons/ImageBroken';
import { type ReactElement, useState } from 'react';
import type { ImageStyle } from 'react-native';

import { usePhotoUri } from '@/state/reports';
import { Banner } from '@/ui/components/banner';
import { Touchable } from '@/ui/motion/touchable';
import { PhotoViewer } from '@/ui/overlays/photo-viewer';
import { useTheme } from '@/ui/theme/theme';
import { radius } from '@/ui/theme/tokens';

/** A report's photo, which opens full screen, or a notice when its file is missing. */
export function ReportPhoto({ fileName }: { fileName: string }): ReactElement {
  const { colors } = useTheme();
  const { data: uri, isError } = usePhotoUri(fileName);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const style: ImageStyle = {
    width: '100%',
    aspectRatio: 16 / 9,
    borderRadius: radius.control,
    backgroundColor: colors.muted,
  };

  if (uri === null || isError) {
    return (
      <Banner
        tone="warning"
        icon={ImageBrokenIcon}
        message="The photo is no longer on this device."
      />
    );
  }
  return (
    <>
      <Touchable aria-label="View the photo full screen" onPress={() => setIsViewerOpen(true)}>
        {/* The disk cache would keep a copy after the photo is deleted. */}
        <Image source={uri} cachePolicy="memory" contentFit="cover" alt="" style={style} />
      </Touchable>
      {isViewerOpen && uri !== undefined && (
        <PhotoViewer uri={uri} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}
