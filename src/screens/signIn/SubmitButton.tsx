import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import type { Problem } from '../../domain/errors';

type Props = {
  label: string;
  task: { isBusy: boolean; problem?: Problem; run(): void };
};

/** A failure appears where the button was, since the top of the form may be scrolled away. */
export function SubmitButton({ label, task: { isBusy, problem, run } }: Props) {
  return (
    <>
      {problem && <Banner tone="error" message={problem.message} />}
      <Button label={label} isBusy={isBusy} onPress={run} />
    </>
  );
}
