import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { type ReactElement, type ReactNode, use, useRef, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { ListCard } from '@/ui/components/card';
import { ListRow } from '@/ui/components/list-row';
import { PageScrollContext } from '@/ui/layout/page-screen';
import { EnterView } from '@/ui/motion/enter-view';
import { Touchable } from '@/ui/motion/touchable';
import { useTheme } from '@/ui/theme/theme';
import { sizes, spacing } from '@/ui/theme/tokens';

const TITLE_ROW_OFFSET = sizes.row + spacing.xl;

interface DisclosureProps {
  title: string;
  /** States the hidden fields' values in one line. */
  summary: string;
  /** Keeps the fields visible, so that their error is seen. */
  hasError?: boolean;
  children: ReactNode;
}

/** Ends a form with the fields that most families leave alone, and scrolls to them when opened. */
export function Disclosure({
  title,
  summary,
  hasError = false,
  children,
}: DisclosureProps): ReactElement {
  const { colors } = useTheme();
  const scrollRef = use(PageScrollContext);
  const [isToggledOpen, setIsToggledOpen] = useState(false);
  const shouldScrollRef = useRef(false);
  const isOpen = isToggledOpen || hasError;
  const caret = (
    <View style={isOpen && { transform: [{ rotate: '180deg' }] }}>
      <CaretDownIcon size={18} weight="bold" color={colors.textSecondary} />
    </View>
  );

  function toggleOpen(): void {
    shouldScrollRef.current = !isOpen;
    setIsToggledOpen(!isOpen);
  }

  // The layout event also fires when an error above moves the fields, which must not hide it.
  function scrollToFields({ nativeEvent }: LayoutChangeEvent): void {
    if (shouldScrollRef.current) {
      shouldScrollRef.current = false;
      scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - TITLE_ROW_OFFSET });
    }
  }

  return (
    <>
      <ListCard>
        <Touchable aria-expanded={isOpen} onPress={toggleOpen}>
          <ListRow title={title} caption={summary} accessory={caret} />
        </Touchable>
      </ListCard>
      {isOpen && (
        <EnterView style={{ gap: spacing.md }} onLayout={scrollToFields}>
          {children}
        </EnterView>
      )}
    </>
  );
}
