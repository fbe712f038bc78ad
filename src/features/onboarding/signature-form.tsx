import { useState, type ReactElement } from 'react';
import { useDatabase } from '../../data/hooks/app-context';
import { useAction } from '../../data/hooks/use-action';
import { createDrawnSignature, type Stroke } from '../../domain/onboarding/signature-strokes';
import { MAX_TYPED_SIGNATURE_LENGTH, PROFILE_ID, type Signature } from '../../domain/records/schemas';
import { FieldError } from '../../ui/fields/field';
import { TextField } from '../../ui/fields/text-field';
import { ScrollColumn } from '../../ui/layout/screen';
import { Fill, Row } from '../../ui/layout/stack';
import { Button } from '../../ui/primitives/button';
import { Notice } from '../../ui/primitives/notice';
import { Text } from '../../ui/primitives/text';
import { SignaturePad } from './signature-pad';

function createTypedSignature(text: string): Signature | null {
  const name = text.trim();
  return name !== '' && name.length <= MAX_TYPED_SIGNATURE_LENGTH ? { kind: 'typed', name } : null;
}

interface SignatureFormProps {
  description: string;
  onSaved?: () => void;
  /** Renders the guard against leaving. At first launch there is no navigator, and so no guard. */
  renderGuard?: (hasChanges: boolean) => ReactElement;
}

export function SignatureForm({ description, onSaved, renderGuard }: SignatureFormProps): ReactElement {
  const database = useDatabase();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [typedName, setTypedName] = useState('');
  const [isTyping, setIsTyping] = useState(false);
  const [isDrawing, setIsDrawing] = useState(false);
  const [wasRefused, setWasRefused] = useState(false);
  const createSignature = (): Signature | null =>
    isTyping ? createTypedSignature(typedName) : createDrawnSignature(strokes);
  const isRefused = wasRefused && !isDrawing && !createSignature();

  const save = useAction('Save signature', async () => {
    const signature = createSignature();
    setWasRefused(!signature);
    if (!signature) return;
    await database.profile.setFields([PROFILE_ID], { signature });
    onSaved?.();
  });

  function clearSignature(): void {
    setStrokes([]);
    setTypedName('');
    setWasRefused(false);
  }

  return (
    <ScrollColumn scrollEnabled={!isDrawing} alwaysBounceVertical={false}>
      <Text color="ink2">{description}</Text>
      {isTyping ? (
        <TextField
          autoFocus
          label="Your name"
          autoCapitalize="words"
          lengthLimit={MAX_TYPED_SIGNATURE_LENGTH}
          error={isRefused ? 'Type your name before saving.' : undefined}
          value={typedName}
          onChange={setTypedName}
          onSubmitEditing={() => save.run()}
        />
      ) : (
        <SignaturePad strokes={strokes} setStrokes={setStrokes} onDrawingChange={setIsDrawing} />
      )}
      {isRefused && !isTyping && <FieldError error="Sign on the pad before saving. A dot is not enough." />}
      <Notice isError message={save.error} />
      <Row gap="md">
        <Fill>
          <Button variant="outline" label="Clear" onPress={clearSignature} />
        </Fill>
        <Fill>
          <Button label="Save" onPress={save.run} />
        </Fill>
      </Row>
      <Button
        variant="plain"
        label={isTyping ? 'Draw instead' : 'Type a name instead'}
        onPress={() => setIsTyping(!isTyping)}
      />
      {renderGuard?.(strokes.length > 0 || typedName !== '')}
    </ScrollColumn>
  );
}
