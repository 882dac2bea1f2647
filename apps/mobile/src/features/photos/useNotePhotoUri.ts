import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useAccount } from "../../account/AccountContext.ts";
import { useServices } from "../../services/ServicesContext.ts";
import { loadNotePhoto, type NotePhoto } from "./note-photos.ts";

const RETRY_INTERVAL_MILLIS = 15_000;

/** A URI for `<Image>`. A failed download is repeated for as long as the photo is on screen. */
export function useNotePhotoUri(notePhoto: NotePhoto): UseQueryResult<string> {
  const account = useAccount();
  const { fileTransfer } = useServices();
  return useQuery({
    queryKey: ["note-photo", notePhoto.noteId, notePhoto.photoId],
    queryFn: async () =>
      account.fileSystem.getImageUri(await loadNotePhoto(account, fileTransfer, notePhoto)),
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
    refetchInterval: ({ state }) => state.status === "error" && RETRY_INTERVAL_MILLIS,
  });
}
