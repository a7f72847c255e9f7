import { useCallback, useState, type ReactNode } from 'react';

import type { TextLink } from '../../../core/text/formatting';
import { findLinkDestination, type LinkDestination } from '../../../core/text/link-destination';
import { useToast } from '../../../ui/overlays/toast-context';
import { useStrings } from '../../../ui/strings/language-context';
import { richContentStrings } from '../../../ui/strings/rich-content';
import { LinkPressContext } from '../content/content-actions';
import { useSession } from '../session/session-context';
import { ImageViewer } from './image-viewer';
import { ImageZoomContext, type ZoomedImage } from './image-zoom-context';
import { NoteSheet } from './note-sheet';

/** Handles presses on the links and images of the pages among `children`. */
export function RichContentProvider({ children }: { children: ReactNode }) {
  const session = useSession();
  const strings = useStrings(richContentStrings);
  const { showToast, showError } = useToast();
  const [openNote, setOpenNote] = useState<LinkDestination | null>(null);
  const [zoomedImage, setZoomedImage] = useState<ZoomedImage | null>(null);

  const followLink = useCallback(
    async (link: TextLink) => {
      try {
        const destination = await findLinkDestination(session.store.getState().document, link);
        if (!destination) showToast({ kind: 'info', title: strings.linkTargetMissing });
        else if (destination.noteParagraphs.length > 0) setOpenNote(destination);
        else await session.jumpTo(destination.position);
      } catch (error) {
        showError(error);
      }
    },
    [session, strings, showToast, showError],
  );

  return (
    <LinkPressContext value={followLink}>
      <ImageZoomContext value={setZoomedImage}>{children}</ImageZoomContext>
      {openNote && (
        <NoteSheet
          paragraphs={openNote.noteParagraphs}
          onJumpToNote={() => session.jumpTo(openNote.position).catch(showError)}
          onClose={() => setOpenNote(null)}
        />
      )}
      {zoomedImage && <ImageViewer image={zoomedImage} onClose={() => setZoomedImage(null)} />}
    </LinkPressContext>
  );
}
