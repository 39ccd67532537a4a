import { CodeForm } from './CodeForm';

export const CodeEntry = () => <CodeForm />;
