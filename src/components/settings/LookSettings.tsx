import { useAtom } from 'jotai';
import type { ReactElement } from 'react';

import { settingsAtom } from '@/atoms/settings';
import { useDisplay } from '@/hooks/useDisplay';
import { APPEARANCES, LANGUAGES } from '@/lib/constants';

import Segments from '../buttons/Segments';
import Section from '../views/Section';

export default function LookSettings(): ReactElement {
  const { t } = useDisplay();

  const [settings, change] = useAtom(settingsAtom);

  return (
    <>
      <Section title={t('settings.appearance')}>
        <Segments
          name="appearance"
          values={APPEARANCES}
          value={settings.appearance}
          textOf={(value) => t(`choice.${value}`)}
          onChange={(appearance) => change({ appearance })}
        />
      </Section>
      <Section title={t('settings.language')}>
        <Segments
          name="language"
          values={['system', ...LANGUAGES]}
          value={settings.language}
          textOf={(value) => t(`choice.${value}`)}
          onChange={(language) => change({ language })}
        />
      </Section>
    </>
  );
}
