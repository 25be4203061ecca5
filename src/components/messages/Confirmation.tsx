import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';

import { questionAtom } from '@/atoms/messages';
import { useBackAction } from '@/hooks/useBackAction';
import { useDisplay } from '@/hooks/useDisplay';

import WideButton from '../buttons/WideButton';
import Typography from '../text/Typography';
import TapShield from '../views/TapShield';

/** Drawn by the app, as `Alert` does nothing in a browser. */
export default function Confirmation(): ReactElement | null {
  const { palette } = useDisplay();

  const question = useAtomValue(questionAtom);

  useBackAction(question !== null, handleNo);

  function handleNo(): void {
    question?.answer(false);
  }

  if (!question) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={handleNo}>
      <View
        className="flex-1 items-center justify-center p-6"
        style={{ backgroundColor: palette.scrim }}
      >
        <View
          role="alertdialog"
          aria-label={question.title}
          className="w-full max-w-[360px] gap-2 rounded-[24px] border p-5"
          style={{ backgroundColor: palette.sheet, borderColor: palette.hairline }}
        >
          <Typography role="heading" variant="heading">
            {question.title}
          </Typography>
          <Typography variant="body" color="second">
            {question.body}
          </Typography>
          <View className="flex-row flex-wrap gap-2 pt-2">
            <WideButton testID="confirm-no" text={question.no} onPress={handleNo} />
            <WideButton
              testID="confirm-yes"
              look="danger"
              text={question.yes}
              onPress={() => question.answer(true)}
            />
          </View>
        </View>
      </View>
      {/* A modal is a window of its own, above the app's shield. */}
      <TapShield />
    </Modal>
  );
}
