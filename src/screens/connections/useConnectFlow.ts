import { useState } from 'react';
import { showToast } from '../../components/Toast';
import { useRuntime } from '../../context/RuntimeContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import {
  AppError,
  problemOf,
  type ErrorCode,
  type Problem,
} from '../../domain/errors';
import { hasRoom, type PaywallReason } from '../../domain/plans';
import type { Connection } from '../../domain/records/connection';
import type { PlatformDef } from '../../domain/records/platform';
import { usePaywall, usePlanGate } from '../../hooks/usePlan';
import { useRecords } from '../../hooks/useRecords';

const PAYWALL_REASONS: Partial<Record<ErrorCode, PaywallReason>> = {
  planRequired: 'connect',
  accountLimit: 'accountLimit',
  eliteRequired: 'elite',
};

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
  const { id: workspaceId, plan } = useWorkspace();
  const connections = useRecords('connections');
  const gate = usePlanGate();
  const openPaywall = usePaywall(workspaceId);
  const [step, setStep] = useState<Step>();
  const [problem, setProblem] = useState<Problem>();

  function fail(error: unknown) {
    setStep(undefined);
    setProblem(problemOf(error));
  }

  /** The server counts every workspace and every phone, so it may find a limit that this one did not. */
  function offerPlan(error: unknown, retry: () => void): undefined {
    const reason = PAYWALL_REASONS[problemOf(error).code];
    if (!reason) {
      throw error;
    }
    setStep(undefined);
    openPaywall(reason, retry);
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
    Promise.resolve(returned)
      .then(complete)
      .catch(error => offerPlan(error, () => open(platform)))
      .catch(fail);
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
    const url = await renewUrl().catch(error =>
      offerPlan(error, () => open(platform, resumed, handle)),
    );
    if (!url) {
      return;
    }
    if (platform.signIn.browser === 'sheet') {
      setStep({ name: 'consent', platform, url, renewUrl });
    } else {
      finish(platform, device.consentBrowser.openSystemSheet(url, returnUrl));
    }
  }

  function open(platform: PlatformDef, resumed?: Connection, handle?: string) {
    if (platform.signIn.handlePrompt && !handle) {
      setStep({ name: 'handle', platform, resumed });
    } else {
      setStep({ name: 'waiting', platform });
      begin(platform, resumed, handle).catch(fail);
    }
  }

  function start(platform: PlatformDef, resumed?: Connection) {
    const proceed = () => open(platform, resumed);
    setProblem(undefined);
    if (plan.tier === 'none' || hasRoom(plan.tier, connections, resumed?.id)) {
      gate('connect', proceed);
    } else {
      openPaywall('accountLimit', proceed);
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
