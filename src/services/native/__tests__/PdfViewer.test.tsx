import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { PdfUtil } from "react-native-pdf-light";
import { ZoomPdfView } from "react-native-pdf-light/Zoom";

import { PdfViewer } from "../PdfViewer";

jest.mock("react-native-pdf-light", () => ({ PdfUtil: { getPageCount: jest.fn() } }));
jest.mock("react-native-pdf-light/Zoom", () => ({ ZoomPdfView: jest.fn() }));
jest.useFakeTimers({ doNotFake: ["queueMicrotask"] });

const URI = "file:///cache/Print/1.pdf";
const onError = jest.fn();
const getPager = () => screen.getByTestId("pdf-pages");
const getFirstPage = () => screen.getByTestId("page-0");

async function renderViewer() {
  render(<PdfViewer uri={URI} onError={onError} />);
  const layout = { width: 390, height: 600 };
  await act(async () => fireEvent(getPager(), "layout", { nativeEvent: { layout } }));
}

beforeEach(() => {
  onError.mockClear();
  jest.mocked(PdfUtil.getPageCount).mockResolvedValue(3);
  jest
    .mocked(ZoomPdfView)
    .mockImplementation(({ ref, ...props }) => <View {...props} testID={`page-${props.page}`} />);
});

it("lists every page of the file", async () => {
  await renderViewer();

  expect(getPager()).toHaveProp("data", [0, 1, 2]);
  expect(getFirstPage()).toHaveProp("source", URI);
});

it("does not turn pages while one is zoomed", async () => {
  await renderViewer();

  await act(async () => fireEvent(getFirstPage(), "zoomIn"));
  expect(getPager()).toHaveProp("scrollEnabled", false);

  await act(async () => fireEvent(getFirstPage(), "zoomReset"));
  expect(getPager()).toHaveProp("scrollEnabled", true);
});

it("resets the zoom for another file", async () => {
  await renderViewer();
  await act(async () => fireEvent(getFirstPage(), "zoomIn"));

  await screen.rerenderAsync(<PdfViewer uri="file:///cache/Print/2.pdf" onError={onError} />);

  expect(getPager()).toHaveProp("scrollEnabled", true);
});

it("reports a file that cannot be opened", async () => {
  jest.mocked(PdfUtil.getPageCount).mockRejectedValue(new Error("ENOENT"));

  await renderViewer();

  expect(onError.mock.calls).toEqual([[new Error("ENOENT")]]);
});

it("reports a page that cannot be rendered as an Error", async () => {
  await renderViewer();

  fireEvent(getFirstPage(), "error", { message: "Insufficient memory" });

  expect(onError.mock.calls).toStrictEqual([[new Error("Insufficient memory")]]);
});
