import {toUserError} from '@/services/toUserError';

export interface CommandRequest {
  moduleName: string;
  functionName: string;
  args: unknown[];
}

export interface CommandResponse {
  result?: unknown;
  /** The message that the app would show. */
  errorMessage?: string;
}

declare global {
  interface Window {
    runCommand(request: CommandRequest): Promise<CommandResponse>;
  }
}

const commandModules = import.meta.glob<
  Record<string, (...args: unknown[]) => unknown>
>('./commands/*.ts');

window.runCommand = async ({moduleName, functionName, args}) => {
  const commands = await commandModules[`./commands/${moduleName}.ts`]();
  try {
    return {result: await commands[functionName](...args)};
  } catch (error) {
    const {message, detail} = toUserError(error);
    return {errorMessage: detail ? `${message} ${detail}` : message};
  }
};
