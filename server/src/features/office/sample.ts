import type { Work } from '../../core/work';
import type { Cast } from '../../demo/cast';
import { officeChats } from '../../demo/conversations';
import { sampleAuthor, sampleMessages } from '../community/sample';
import { openPrivate } from '../community/surface';

export async function sampleOffice(work: Work, cast: Cast): Promise<void> {
  for (const { resident, lines } of officeChats) {
    const id = await openPrivate(work, cast(resident).buildingId, await sampleAuthor(work, cast(resident)));
    await sampleMessages(work, cast, id, lines);
  }
}
