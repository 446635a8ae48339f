import { useStores } from './useStores';

export function useCopy(): (text: string) => void {
  const { services, notices } = useStores();
  return text => {
    if (text === '') return notices.show('There is no output to copy');
    services.clipboard.copy(text);
    notices.show('Copied');
  };
}
