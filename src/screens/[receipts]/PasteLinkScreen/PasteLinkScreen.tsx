import {faPaste} from '@fortawesome/free-solid-svg-icons/faPaste';
import {StyleSheet} from 'react-native';
import {createPastedLinkSchema} from '@actions/forms/receiptForms';
import {Button} from '@components/atoms/Button';
import {TextField} from '@components/molecules/TextField';
import {Page} from '@components/templates/Page';
import {PageScroll} from '@components/templates/PageScroll';
import {strings} from '@constants/languages';
import {useAction} from '@hooks/useAction';
import {useRuntime} from '@hooks/useRuntime';
import {useSchemaForm} from '@hooks/useSchemaForm';
import type {RootScreenProps} from '@interfaces/routes';

const text = strings.scan.paste;

export const PasteLinkScreen = ({navigation}: RootScreenProps<'PasteLink'>) => {
  const {clipboard} = useRuntime().services;
  const {runAction} = useAction();
  const form = useSchemaForm(createPastedLinkSchema, {text: ''});
  const openPreview = form.handleSubmit(values => {
    // The preview replaces this screen and the scanner beneath it.
    navigation.pop(2);
    navigation.push('ReceiptPreview', {
      ...values,
      source: 'link',
      isExternal: false,
    });
  });
  const pasteClipboard = () =>
    runAction(async () => {
      form.setValue('text', await clipboard.readText());
      await openPreview();
    });
  return (
    <Page
      title={strings.scan.pasteLink}
      footer={<Button label={text.submit} onPress={openPreview} />}>
      <PageScroll>
        <TextField
          control={form.control}
          name="text"
          label={text.label}
          hint={text.hint}
          placeholder="https://"
          autoCapitalize="none"
          autoCorrect={false}
          multiline
          style={styles.input}
        />
        <Button
          variant="secondary"
          icon={faPaste}
          label={text.fromClipboard}
          onPress={pasteClipboard}
        />
      </PageScroll>
    </Page>
  );
};

const styles = StyleSheet.create({input: {height: 140, verticalAlign: 'top'}});
