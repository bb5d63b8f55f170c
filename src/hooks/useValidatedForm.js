import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {translateIssue} from '~translations/translateIssue';

/** Returns a react-hook-form form that validates with zod `schema` and has translated error messages. */
export function useValidatedForm(schema, defaultValues) {
  return useForm({
    defaultValues,
    resolver: zodResolver(schema, {error: translateIssue}),
  });
}
