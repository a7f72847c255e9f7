import Moon from 'lucide-react-native/icons/moon';
import { useState, type ComponentProps } from 'react';
import { match } from 'ts-pattern';
import { useStore } from 'zustand';

import { useServices } from '../../../library/services-context';
import { useStrings } from '../../../ui/strings/language-context';
import { readAloudStrings } from '../../../ui/strings/read-aloud';
import { SleepTimerSheet } from './sleep-timer-sheet';
import { useCountdown } from './use-countdown';
import { ValueButton } from './value-button';

type CountdownButtonProps = Omit<ComponentProps<typeof ValueButton>, 'value'> & { deadline: number };

export function SleepTimerButton() {
  const strings = useStrings(readAloudStrings);
  const { timer } = useStore(useServices().narration.sleepTimer.store);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const buttonProps = { icon: Moon, label: strings.sleepTimer, onPress: () => setIsSheetOpen(true) };
  return (
    <>
      {match(timer)
        .with({ kind: 'off' }, () => <ValueButton {...buttonProps} value={strings.idleTimer} />)
        .with({ kind: 'chapter' }, () => (
          <ValueButton {...buttonProps} color="accent" value={strings.chapterTimer} />
        ))
        .with({ kind: 'countdown' }, ({ deadline }) => (
          <CountdownButton {...buttonProps} color="accent" deadline={deadline} />
        ))
        .exhaustive()}
      {isSheetOpen && <SleepTimerSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function CountdownButton({ deadline, ...buttonProps }: CountdownButtonProps) {
  return <ValueButton {...buttonProps} value={useCountdown(deadline)} />;
}
