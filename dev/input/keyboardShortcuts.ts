/** The accessible names of the buttons that a key stands for. The first one on screen is pressed. */
function listButtonNames(event: KeyboardEvent): string[] {
  const prefix = event.metaKey || event.ctrlKey ? 'command+' : '';
  switch (prefix + event.key.toLowerCase()) {
    case ' ':
      return ['Play', 'Pause'];
    case 'arrowleft':
      return ['Previous frame'];
    case 'arrowright':
      return ['Next frame'];
    case 'escape':
      return ['Close', 'Exit full screen', 'Deselect'];
    case 'command+z':
      return [event.shiftKey ? 'Redo' : 'Undo'];
    case 'command+y':
      return ['Redo'];
    default:
      return [];
  }
}

/** A button behind a sheet or a dialog does not count. */
function findReachableButton(
  app: HTMLElement,
  name: string,
): HTMLElement | undefined {
  return [
    ...app.querySelectorAll<HTMLElement>(`button[aria-label="${name}"]`),
  ].find(button => {
    const {x, y, width, height} = button.getBoundingClientRect();
    return button.contains(
      document.elementFromPoint(x + width / 2, y + height / 2),
    );
  });
}

/** Makes keys press the editor's own buttons. */
export function installKeyboardShortcuts(app: HTMLElement): void {
  // A control that was reached with Tab keeps the space key.
  let isTabbing = false;

  function handleKeyDown(event: KeyboardEvent): void {
    isTabbing ||= event.key === 'Tab';
    const isTyping = (event.target as Element).matches(':read-write');
    if (isTyping || (isTabbing && event.key === ' ')) {
      return;
    }
    const [button] = listButtonNames(event).flatMap(
      name => findReachableButton(app, name) ?? [],
    );
    if (button) {
      event.preventDefault();
      event.stopPropagation();
      button.click();
    }
  }

  window.addEventListener('keydown', handleKeyDown, {capture: true});
  window.addEventListener('pointerdown', () => (isTabbing = false), {
    capture: true,
  });
}
