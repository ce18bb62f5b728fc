import { Unreachable } from '@cab/client/api/caller';
import { problem, Refusal } from '@cab/core/api/problem';

/** Hands a file's reply to `keep`. Like any call, it throws a `Refusal` or `Unreachable`. */
export async function receiveFile<Reply extends Pick<Response, 'ok' | 'json'>, Kept>(
  request: Promise<Reply>,
  keep: (reply: Reply) => Promise<Kept>,
): Promise<Kept> {
  try {
    const reply = await request;
    if (!reply.ok) throw new Refusal(problem.parse(await reply.json()));
    return await keep(reply);
  } catch (error) {
    throw error instanceof Refusal ? error : new Unreachable(error);
  }
}
