import { useStore } from 'zustand';
import { ServicesContext, WorkspaceContext } from './hooks';

export default function AppProvider({ services, children }) {
  const workspace = useStore(services.editor.store, (state) => state.workspace);
  return (
    <ServicesContext value={services}>
      <WorkspaceContext value={workspace}>{children}</WorkspaceContext>
    </ServicesContext>
  );
}
