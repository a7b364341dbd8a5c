import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import type { Sent } from '../stand-ins/outbox';
import { tapPush, useStandInPush } from './standIns';

const POLL_EVERY = 3_000;
const SHOWN_FOR = 7_000;

/** Shows the outbox's pushes to this device as the system would. */
export function PushTray({ devUrl }: { devUrl: string }) {
  const { token } = useStandInPush();
  const [push, setPush] = useState<Sent>();
  useEffect(() => {
    if (!token) return;
    const timer = setInterval(async () => {
      const sent: Sent[] = await fetch(`${devUrl}/outbox?to=${token}`)
        .then((reply) => reply.json())
        .catch(() => []);
      setPush(sent.find(({ sentAt }) => Date.now() - Date.parse(sentAt) < SHOWN_FOR));
    }, POLL_EVERY);
    return () => clearInterval(timer);
  }, [token, devUrl]);

  if (!token || push?.to !== token) return null;
  return (
    <Pressable role="button" onPress={() => tapPush(push.path ?? '/')} style={styles.push}>
      <Text style={styles.text}>{`${push.title}\n${push.body}`}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  push: {
    position: 'absolute',
    top: 64,
    right: 16,
    width: 300,
    padding: 12,
    borderRadius: 16,
    backgroundColor: '#222',
  },
  text: { color: 'white' },
});
