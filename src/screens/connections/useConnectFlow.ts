import { useState } from 'react';
import { showToast } from '../../components/Toast';
import { useRuntime } from '../../context/RuntimeContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { AppError, problemOf, type Problem } from '../../domain/errors';
import type { Connection } from '../../domain/records/connection';
import type { PlatformDef } from '../../domain/records/platform';

type Step = { platform: PlatformDef } & (
  | { name: 'handle'; resumed?: Connection }
  | { name: 'waiting' }
  | { name: 'consent'; url: string; renewUrl(): Promise<string> }
);

/** Connecting an account: ask for a handle if needed, show the consent page, then finish on the server. */
export function useConnectFlow() {
  const {
    api,
    device,
    settings: { returnUrl },
  } = useRuntime();
  const workspaceId = useWorkspace().id;
  const [step, setStep] = useState<Step>();
  const [problem, setProblem] = useState<Problem>();

  function fail(error: unknown) {
    setStep(undefined);
    setProblem(problemOf(error));
  }

  async function complete(returned: string | null) {
    if (!returned) {
      throw new AppError(
        'cancelled',
        'Sign-in was cancelled. Nothing was connected.',
      );
    }
    const { handle } = await api('connections.finish', {
      workspaceId,
      query: new URL(returned).search,
    });
    setStep(undefined);
    showToast(`Connected ${handle}`);
  }

  function finish(
    platform: PlatformDef,
    returned: string | null | Promise<string | null>,
  ) {
    setStep({ name: 'waiting', platform });
    Promise.resolve(returned).then(complete).catch(fail);
  }

  /** Rejects if the sign-in cannot start, so that the handle sheet can show why. */
  async function begin(
    platform: PlatformDef,
    resumed?: Connection,
    handle?: string,
  ) {
    const renewUrl = () =>
      api('connections.begin', {
        workspaceId,
        platformKey: platform.key,
        reconnectId: resumed?.id,
        handle,
        returnUrl,
      }).then(begun => begun.url);
    const url = await renewUrl();
    if (platform.signIn.browser === 'sheet') {
      setStep({ name: 'consent', platform, url, renewUrl });
    } else {
      finish(platform, device.consentBrowser.openSystemSheet(url, returnUrl));
    }
  }

  function start(platform: PlatformDef, resumed?: Connection) {
    setProblem(undefined);
    if (platform.signIn.handlePrompt) {
      setStep({ name: 'handle', platform, resumed });
    } else {
      setStep({ name: 'waiting', platform });
      begin(platform, resumed).catch(fail);
    }
  }

  return {
    step,
    problem,
    start,
    begin,
    finish,
    abandon: () => setStep(undefined),
  };
}
