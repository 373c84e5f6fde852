import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAction } from '@/shared/hooks/useAction';
import { useMember } from '@/shared/hooks/useMember';
import { WAYS_IN } from '../../domain/credentials';
import { createAccount, sendCode, signInWithPassword } from '../../infrastructure/auth';

const ENTER = { password: signInWithPassword, create: createAccount, code: sendCode };

export function useSignIn() {
  const navigation = useNavigation();
  const member = useMember();
  const [way, setWay] = useState('password');
  const [codeSentTo, setCodeSentTo] = useState();
  const form = useForm({ resolver: zodResolver(WAYS_IN[way]), defaultValues: { email: '', password: '' } });
  const entering = useAction(ENTER[way], ({ needsCode }, { email }) => needsCode && setCodeSentTo(email));

  useEffect(() => {
    if (member && navigation.canGoBack()) navigation.goBack();
  }, [member, navigation]);

  return {
    way,
    codeSentTo,
    control: form.control,
    busy: entering.busy,
    error: entering.error,
    submit: () => form.handleSubmit((values) => entering.run(values))(),
    changeAddress: () => setCodeSentTo(undefined),
    chooseWay(next) {
      entering.reset();
      form.clearErrors();
      setWay(next);
    },
  };
}
