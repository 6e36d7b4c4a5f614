import { createInterface } from 'node:readline';

/** At a terminal, asks twice and shows nothing. Otherwise reads one line from standard input. */
export async function askForPassword(): Promise<string> {
  const terminal = Boolean(process.stdin.isTTY);
  const reader = createInterface({ input: process.stdin, terminal, historySize: 0 });
  const lines = reader[Symbol.asyncIterator]();

  async function ask(prompt: string): Promise<string> {
    if (terminal) process.stderr.write(prompt);
    const { value, done } = await lines.next();
    if (terminal) process.stderr.write('\n');
    if (done) throw new Error('No password was given, so nothing was changed.');
    return value;
  }

  try {
    const password = await ask('New password: ');
    if (terminal && password !== (await ask('Repeat it: '))) throw new Error('The two passwords differ.');
    return password;
  } finally {
    reader.close();
  }
}
