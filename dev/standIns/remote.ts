import { originOf, type Ports } from '../ports';
import type { Controls } from '.';

export type Remote<Control> = {
  [Method in keyof Control]: Control[Method] extends (
    ...args: infer Args
  ) => infer Result
    ? (...args: Args) => Promise<Awaited<Result>>
    : never;
};
export type RemoteControls = {
  [Name in keyof Controls]: Remote<Controls[Name]>;
};

/** The controls of the stand-ins that run in their own process. */
export function remoteControls(ports: Ports): RemoteControls {
  const methodOf =
    (name: string, method: string) =>
    async (...args: unknown[]) => {
      const response = await fetch(
        `${originOf(ports.standIns)}/control/${name}/${method}`,
        {
          method: 'POST',
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify(args),
        },
      );
      if (!response.ok) {
        throw new Error(`${name}.${method} failed: ${await response.text()}`);
      }
      return (await response.json()).result;
    };
  const named = (get: (name: string) => unknown) =>
    new Proxy({}, { get: (_, name) => get(String(name)) });
  return named(name =>
    named(method => methodOf(name, method)),
  ) as RemoteControls;
}
