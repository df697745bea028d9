import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { notices } from '../../utils/stores/notices';
import { useAction } from '../../utils/stores/useAction';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { ReportForm, type ReportDraft } from './ReportForm';

/** A step that is explained and confirmed before it is taken. */
export interface Measure {
  label: string;
  icon: LucideIcon;
  question: string;
  consequences: string;
  confirmLabel: string;
  done: string;
  take: () => Promise<unknown>;
}

interface Props {
  title: string;
  visible: boolean;
  onClose: () => void;
  onDone?: () => void;
  reportLabel: string;
  report: (reason: string) => Promise<void>;
  measures: Measure[];
}

const NO_REPORT: ReportDraft = { reason: null, details: '' };

/** One sheet that changes its content, since iOS cannot present a second while the first is leaving. */
export function SafetyMenu({ title, visible, onClose, onDone, reportLabel, report, measures }: Props): ReactElement {
  const [step, setStep] = useState<Measure | 'report' | null>(null);
  // Held here, so that closing the sheet by accident loses nothing.
  const [draft, setDraft] = useState(NO_REPORT);

  function close(): void {
    setStep(null);
    onClose();
  }

  function finish(message: string): void {
    setDraft(NO_REPORT);
    close();
    notices.show(message, 'success');
    onDone?.();
  }

  return (
    <Sheet visible={visible} onClose={close} title={step === 'report' ? reportLabel : (step?.question ?? title)}>
      {step === null && (
        <Card flush>
          <ListRow title={reportLabel} icon={Flag} onPress={() => setStep('report')} />
          {measures.map(measure => (
            <ListRow
              key={measure.label}
              title={measure.label}
              icon={measure.icon}
              danger
              onPress={() => setStep(measure)}
            />
          ))}
        </Card>
      )}
      {step === 'report' && (
        <ReportForm
          draft={draft}
          onChange={setDraft}
          onSend={reason => report(reason).then(() => finish('Thanks. Your report was sent.'))}
        />
      )}
      {step !== null && step !== 'report' && <Confirmation measure={step} onTaken={finish} onCancel={close} />}
    </Sheet>
  );
}

interface ConfirmationProps {
  measure: Measure;
  onTaken: (message: string) => void;
  onCancel: () => void;
}

function Confirmation({ measure, onTaken, onCancel }: ConfirmationProps): ReactElement {
  const { busy, error, run } = useAction();
  const take = (): Promise<void> => run(() => measure.take().then(() => onTaken(measure.done)));
  return (
    <>
      <Text color="muted">{measure.consequences}</Text>
      {!!error && <Notice tone="error" message={error} />}
      <Button label={measure.confirmLabel} variant="danger" busy={busy} onPress={take} />
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </>
  );
}
