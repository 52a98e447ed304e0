import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { calculateYearlySavingPercent } from '@/core/billing/store-operations';
import type { BillingPeriod, Product } from '@/core/services/billing';
import { PERIOD_LABELS } from '@/features/common/billing/subscription-labels';
import { describeError } from '@/features/common/error-messages';
import { Banner } from '@/ui/components/banner';
import { Tag } from '@/ui/components/tag';
import { Text } from '@/ui/components/text';
import { ChoiceMark } from '@/ui/forms/choice-row';
import { Illustration } from '@/ui/illustrations/illustration';
import { Column, Row } from '@/ui/layout/stacks';
import { Touchable } from '@/ui/motion/touchable';
import { createStyles } from '@/ui/theme/theme';
import { radius, spacing } from '@/ui/theme/tokens';

const OPTION_HEIGHT = 56;

interface ProductOptionProps {
  product: Product;
  savingPercent: number | null;
  isSelected: boolean;
  onPress: () => void;
}

function ProductOption({
  product,
  savingPercent,
  isSelected,
  onPress,
}: ProductOptionProps): ReactElement {
  const styles = useStyles();
  const { name, unit } = PERIOD_LABELS[product.period];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <ChoiceMark role="radio" isSelected={isSelected} />
      <Row fill wrap gap="xxs" justify="space-between">
        <Row wrap gap="xs" style={styles.name}>
          <Text variant="rowTitle">{name}</Text>
          {savingPercent !== null && <Tag label={`Save ${savingPercent}%`} tint="yellow" />}
        </Row>
        <Text variant="heading">
          {product.displayPrice}
          <Text variant="caption" color="textSecondary">{` / ${unit}`}</Text>
        </Text>
      </Row>
    </Touchable>
  );
}

interface ProductOptionsProps {
  query: UseQueryResult<Product[]>;
  selectedPeriod: BillingPeriod | undefined;
  onSelect: (period: BillingPeriod) => void;
}

/** The store's subscriptions, yearly first, or their skeleton or error. */
export function ProductOptions({
  query,
  selectedPeriod,
  onSelect,
}: ProductOptionsProps): ReactElement {
  const styles = useStyles();

  if (query.isPending) {
    return (
      <Column accessible role="progressbar" aria-label="Loading prices" gap="xs">
        <View style={styles.skeleton} />
        <View style={styles.skeleton} />
      </Column>
    );
  }
  if (query.isError) {
    return (
      <Row gap="xs">
        <Illustration name="offline" size={72} />
        <Column fill>
          <Banner
            tone="error"
            title={describeError(query.error)}
            message="Prices need a connection. Everything else works offline."
          />
        </Column>
      </Row>
    );
  }
  const savingPercent = calculateYearlySavingPercent(query.data);
  return (
    <Column role="radiogroup" aria-label="Subscription" gap="xs">
      {[...query.data].reverse().map((product) => (
        <ProductOption
          key={product.productId}
          product={product}
          savingPercent={product.period === 'yearly' ? savingPercent : null}
          isSelected={product.period === selectedPeriod}
          onPress={() => onSelect(product.period)}
        />
      ))}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: OPTION_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  name: { flexShrink: 1 },
  skeleton: { height: OPTION_HEIGHT, borderRadius: radius.card, backgroundColor: colors.muted },
}));
