/** An error's message may or may not end in a full stop. */
export function asSentence(message: string): string {
  return message.replace(/\.?$/, '.');
}
