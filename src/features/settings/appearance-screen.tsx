import type { ReactElement } from 'react';

import { COLOR_SCHEME_SETTINGS, THEME_NAMES } from '@/core/family/appearance';
import { hasFeature, isThemeAvailable } from '@/core/plans/plan';
import { useSettingsAction } from '@/features/common/use-settings-action';
import { useAppStatus, useFamily } from '@/state/app-status';
import { Banner } from '@/ui/components/banner';
import { SegmentedControl } from '@/ui/forms/segmented-control';
import { Grid } from '@/ui/layout/grid';
import { PageScreen } from '@/ui/layout/page-screen';
import { Section } from '@/ui/layout/section';
import { Column } from '@/ui/layout/stacks';

import { COLOR_SCHEME_LABELS, THEME_LABELS } from './appearance-labels';
import { ThemeOption } from './theme-option';

const COLOR_SCHEME_OPTIONS = COLOR_SCHEME_SETTINGS.map((value) => ({
  value,
  label: COLOR_SCHEME_LABELS[value],
}));

export function AppearanceScreen(): ReactElement {
  const { plan, themeName } = useAppStatus();
  const family = useFamily();
  const settingsAction = useSettingsAction();
  const freePlanMessage =
    family.theme === themeName
      ? 'The locked themes are part of Premium.'
      : `Your ${THEME_LABELS[family.theme]} theme comes back with Premium.`;

  return (
    <PageScreen title="Appearance">
      <Section title="Light or dark">
        <SegmentedControl
          label="Light or dark"
          options={COLOR_SCHEME_OPTIONS}
          value={family.colorScheme}
          onChange={(colorScheme) => settingsAction.run({ colorScheme })}
        />
      </Section>
      <Section title="Theme">
        {!hasFeature(plan, 'themes') && <Banner message={freePlanMessage} />}
        <Column role="radiogroup" aria-label="Theme">
          <Grid minCellWidth={130} maxColumnCount={3}>
            {THEME_NAMES.map((theme) => (
              <ThemeOption
                key={theme}
                name={theme}
                isSelected={theme === themeName}
                isLocked={!isThemeAvailable(plan, theme)}
                onPress={() => settingsAction.run({ theme })}
              />
            ))}
          </Grid>
        </Column>
      </Section>
    </PageScreen>
  );
}
