import { pushDevices } from '../database/schema';
import type { WriteTransaction } from '../database/user-transaction';

export async function upsertPushDevice(
  { connection, user }: WriteTransaction,
  { deviceId, enabled }: { deviceId: string; enabled: boolean },
): Promise<void> {
  await connection
    .insert(pushDevices)
    .values({ userId: user.id, deviceId, enabled })
    .onConflictDoUpdate({ target: [pushDevices.userId, pushDevices.deviceId], set: { enabled } });
}
