import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { linkAddress } from '#rules/files';
import { problemWith } from '#rules/text';
import { useAction } from '@/shared/hooks/useAction';
import { useMember, useMembersOnly } from '@/shared/hooks/useMember';
import { useOnline } from '@/shared/hooks/useOnline';
import { useStored } from '@/shared/hooks/useStored';
import { newId } from '@/shared/lib/ids';
import { ROUTES } from '@/shared/lib/routes';
import { typedLink } from '../../domain/typedLink';
import { addLink } from '../../infrastructure/links';
import { useAddFile } from './useAddFile';

export function useNewFile() {
  const navigation = useNavigation();
  const member = useMember()?.id;
  const membersOnly = useMembersOnly();
  const [link, setLink] = useStored('file-link', '');
  const [tried, setTried] = useState(false);
  const url = typedLink(link);
  const problem = problemWith(linkAddress, url);

  const open = (fileId) => navigation.navigate(ROUTES.file, { fileId });
  const picking = useAddFile(open);
  const linking = useAction(
    (fields) => addLink(member, fields),
    (fileId) => {
      setLink(undefined);
      open(fileId);
    },
  );

  function submitLink() {
    setTried(Boolean(problem));
    if (!problem) membersOnly(linking.run)({ id: newId(), url });
  }

  return { online: useOnline(), picking, linking, link, setLink, problem: tried ? problem : undefined, submitLink };
}
