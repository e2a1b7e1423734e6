import { createInboxQuery } from '@/api/signaling-api';
import { createPeer } from '@/call/peer';
import { startPresence } from '@/call/presence';

/**
 * Keeps a peer for each other session in the room. Returns { close, setMuted }.
 * `session` is { firebase, iceServers, localStream, reportFault, roomName, RTCPeerConnection, sessionId, userId }.
 * Each join has a new sessionId, so the messages of an earlier join are never replayed.
 */
export function openRoom(session, { isMuted, onError, onParticipantsChange }) {
  const peersBySessionId = new Map();
  let presences = [];
  let inbox = [];

  function getPeer(presence) {
    // A peer outlives its presence, so that its message numbers continue if that session comes back online.
    if (!peersBySessionId.has(presence.sessionId)) {
      peersBySessionId.set(presence.sessionId, createPeer(session, presence, reportParticipants));
    }

    return peersBySessionId.get(presence.sessionId);
  }

  function reportParticipants() {
    onParticipantsChange(
      presences.map((presence) => ({
        ...getPeer(presence).getState(),
        isMuted: presence.isMuted,
        userId: presence.id,
      })),
    );
  }

  function deliverInbox(messages) {
    inbox = messages;
    presences.forEach((presence) => getPeer(presence).deliverMessages(inbox));
  }

  function handlePresences(nextPresences) {
    const presentPeers = nextPresences.map(getPeer);

    presences = nextPresences;
    peersBySessionId.forEach((peer) => (presentPeers.includes(peer) ? peer.connect() : peer.disconnect()));
    // An offer can arrive before its sender's presence.
    deliverInbox(inbox);
    reportParticipants();
  }

  const unsubscribe = session.firebase.subscribeToDocuments(createInboxQuery(session), deliverInbox, onError);
  const ownPresence = startPresence(session, { isMuted, onError, onParticipantsChange: handlePresences });

  return {
    setMuted: ownPresence.setMuted,

    close() {
      unsubscribe();
      peersBySessionId.forEach((peer) => peer.disconnect());

      return ownPresence.stop();
    },
  };
}
