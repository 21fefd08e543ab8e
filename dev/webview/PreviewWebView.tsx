import {
    useEffect,
    useImperativeHandle,
    useLayoutEffect,
    useState,
    type ComponentProps,
    type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { WebViewComponent } from '../../src/context/DependenciesContext';
import { FrameController } from './FrameController';

/** Stands in for react-native-webview in the browser preview. It loads the fixture sites and nothing else. */
export function PreviewWebView({ ref, ...props }: ComponentProps<WebViewComponent>): ReactElement {
    const [controller] = useState(() => new FrameController());
    const uri = props.source && 'uri' in props.source ? props.source.uri : undefined;

    useLayoutEffect(() => controller.setProps(props));

    useImperativeHandle(ref, () => controller, [controller]);

    useEffect(() => {
        if (uri) {
            controller.loadUrl(uri);
        }
    }, [controller, uri]);

    return (
        <View style={[styles.container, props.style]} testID={props.testID}>
            <div ref={container => controller.attachContainer(container)} />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1 },
});
