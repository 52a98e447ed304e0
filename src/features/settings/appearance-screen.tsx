import type { ReactElement } from 'react';

import { COLOR_SCHEME_SETTINGS, THEME_NAMES } from '@/core/family/appearance';
import { updateSettings } from '@/core/family/family-commands';
import type { Settings } from '@/core/family/family-schema';
import { hasFeature, isThemeAvailable } from '@/core/plans/plan';
import { useAction } from '@/features/common/use-action';
import { useAppStatus, useFamily } from '@/state/app-status';
import { useCore } from '@/state/core';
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
  const { runCommand } = useCore();
  const { plan, themeName } = useAppStatus();
  const family = useFamily();
  const updateAction = useAction((changes: Partial<Settings>) =>
    runCommand(updateSettings, changes),
  );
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
          onChange={(colorScheme) => updateAction.run({ colorScheme })}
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
                onPress={() => updateAction.run({ theme })}
              />
            ))}
          </Grid>
        </Column>
      </Section>
    </PageScreen>
  );
}
