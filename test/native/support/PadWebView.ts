import { Component } from 'react';

const STROKE = [
  { x: 20, y: 30, time: 0 },
  { x: 180, y: 90, time: 200 },
];

/** Stands in for the web view under react-native-signature-canvas, and answers as its page does. */
export class PadWebView extends Component<{ onMessage; onLoadEnd }> {
  private picture = 'EMPTY';

  componentDidMount() {
    setImmediate(this.props.onLoadEnd);
  }

  /** `ink` becomes the bytes of the pad's picture. */
  startStroke(ink: string) {
    this.picture = `data:image/png;base64,${btoa(ink)}`;
    this.post('BEGIN');
  }

  endStroke() {
    this.post('END');
  }

  injectJavaScript(script: string) {
    if (script.startsWith('getData(')) this.post(JSON.stringify([{ points: STROKE }]));
    if (script.startsWith('readSignature(')) this.post(this.picture);
  }

  private post(data: string) {
    this.props.onMessage({ nativeEvent: { data } });
  }

  render() {
    return null;
  }
}
