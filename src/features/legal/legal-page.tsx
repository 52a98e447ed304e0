import type { ReactElement, ReactNode } from 'react';

import { Text } from '@/ui/components/text';
import { PageScreen } from '@/ui/layout/page-screen';
import { Section } from '@/ui/layout/section';

export interface LegalSection {
  title: string;
  paragraphs: string[];
}

interface LegalPageProps {
  title: string;
  sections: LegalSection[];
  /** Shown above the sections. */
  children: ReactNode;
}

export function LegalPage({ title, sections, children }: LegalPageProps): ReactElement {
  return (
    <PageScreen title={title}>
      {children}
      {sections.map((section) => (
        <Section key={section.title} title={section.title}>
          {section.paragraphs.map((paragraph) => (
            <Text key={paragraph} color="textSecondary">
              {paragraph}
            </Text>
          ))}
        </Section>
      ))}
    </PageScreen>
  );
}
