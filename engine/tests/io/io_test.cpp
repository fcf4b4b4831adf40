#include "tests/io/io_test.hpp"

#include <sstream>

#include "codecs/child_process.hpp"
#include "io/byte_source.hpp"
#include "io/output_file.hpp"

namespace cyclora {
namespace {

cv::Mat convertToLevels(const cv::Mat& image) {
  cv::Mat levels;
  image.convertTo(levels, CV_32F, image.depth() == CV_16U ? 1.0 / 257 : 1);
  return levels;
}

}  // namespace

std::filesystem::path IoTest::writeBytes(const std::string& name, ByteSpan bytes) const {
  OutputFile file(directory / name);
  file.appendBytes(bytes);
  file.commit();
  return directory / name;
}

std::filesystem::path IoTest::writeTestImage(const cv::Mat& image, const WriteOptions& options) const {
  const std::filesystem::path path = directory / ("image." + getFormatName(options.format));
  writeImage(path, image, options, context);
  return path;
}

std::filesystem::path IoTest::writeWithFfmpeg(const std::string& name, const cv::Mat& image,
                                              std::vector<std::string> arguments) const {
  const std::filesystem::path inputPath = writeTestImage(image, {.format = OutputFormat::Png});
  arguments.insert(arguments.begin(), {"ffmpeg", "-loglevel", "error", "-i", inputPath});
  arguments.push_back(directory / name);
  runProgram(arguments);
  return directory / name;
}

cv::Mat IoTest::readImage(const std::filesystem::path& path, const DecodeOptions& options) const {
  return readStoredImage(path, options, context);
}

cv::Mat IoTest::readInBands(const std::filesystem::path& path, int bandRowCount,
                            const DecodeOptions& options) const {
  const std::unique_ptr<RowReader> reader = openRowReader(path, options, context);
  const cv::Size size = reader->getSize();
  const cv::Mat image = cv::Mat(size.height, size.width + 3, reader->getType()).colRange(0, size.width);
  for (int y = 0; y < size.height; y += bandRowCount) {
    cv::Mat band = image.rowRange(y, std::min(y + bandRowCount, size.height));
    reader->readRows(band);
  }
  return image;
}

std::optional<ErrorCode> IoTest::catchReadError(const std::filesystem::path& path) const {
  return catchErrorCode([&] { readImage(path); });
}

cv::Mat OutputFormatTest::createImage(cv::Size size) {
  return createGradient(size, GetParam() == OutputFormat::Tiff16 ? CV_16U : CV_8U);
}

INSTANTIATE_TEST_SUITE_P(, OutputFormatTest,
                         testing::Values(OutputFormat::Jpeg, OutputFormat::Heic, OutputFormat::Tiff16,
                                         OutputFormat::Png),
                         [](const auto& test) { return getFormatName(test.param); });

std::string getFormatName(OutputFormat format) {
  static const std::map<OutputFormat, std::string> names = {{OutputFormat::Jpeg, "jpeg"},
                                                            {OutputFormat::Heic, "heic"},
                                                            {OutputFormat::Tiff16, "tiff"},
                                                            {OutputFormat::Png, "png"}};
  return names.at(format);
}

cv::Mat createGradient(cv::Size size, int depth) {
  cv::Mat3f values(size);
  for (int y = 0; y < size.height; ++y) {
    for (int x = 0; x < size.width; ++x)
      values(y, x) = {0.2f + 0.6f * x / size.width, 0.2f + 0.6f * y / size.height, 0.4f};
  }
  cv::Mat image;
  values.convertTo(image, depth, depth == CV_16U ? 65535 : 255);
  return image;
}

cv::Mat createNoise(cv::Size size, int type, int seed) {
  cv::Mat image(size, type);
  cv::RNG(seed).fill(image, cv::RNG::UNIFORM, 0, image.depth() == CV_16U ? 65536 : 256);
  return image;
}

double measureMeanError(const cv::Mat& actual, const cv::Mat& expected) {
  return cv::norm(convertToLevels(actual), convertToLevels(expected), cv::NORM_L1) /
         (actual.total() * actual.channels());
}

double measureMaxError(const cv::Mat& actual, const cv::Mat& expected) {
  return cv::norm(convertToLevels(actual), convertToLevels(expected), cv::NORM_INF);
}

Bytes readFileBytes(const std::filesystem::path& path) {
  const InputFile file(path);
  return file.readBytes(0, file.getSize());
}

std::string runProgram(const std::vector<std::string>& arguments) {
  ChildProcess process(arguments);
  std::string output;
  Bytes buffer(1 << 16);
  while (const std::size_t byteCount = process.readOutput(buffer)) {
    output += viewAsText(ByteSpan(buffer).first(byteCount));
  }
  EXPECT_TRUE(process.waitForExit()) << arguments.front();
  return output;
}

std::map<std::string, std::string> readWithExiftool(const std::filesystem::path& path) {
  std::map<std::string, std::string> tags;
  std::istringstream lines(runProgram({"exiftool", "-n", "-s", "-t", path}));
  for (std::string name, value; std::getline(lines, name, '\t') && std::getline(lines, value);) {
    tags[name] = value;
  }
  return tags;
}

}  // namespace cyclora
