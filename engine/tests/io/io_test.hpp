#pragma once

#include <map>
#include <string>
#include <vector>

#include "io/image_reader.hpp"
#include "io/image_writer.hpp"
#include "tests/support/engine_test.hpp"

namespace cyclora {

class IoTest : public EngineTest {
 protected:
  std::filesystem::path writeBytes(const std::string& name, ByteSpan bytes) const;
  // The name's extension follows `options.format`.
  std::filesystem::path writeTestImage(const cv::Mat& image, const WriteOptions& options = {}) const;
  // Converts `image` with the ffmpeg program, an encoder independent of the engine.
  std::filesystem::path writeWithFfmpeg(const std::string& name, const cv::Mat& image,
                                        std::vector<std::string> arguments) const;
  cv::Mat readImage(const std::filesystem::path& path, const DecodeOptions& options = {}) const;
  // Reads into a region of a wider matrix, `bandRowCount` rows at a time.
  cv::Mat readInBands(const std::filesystem::path& path, int bandRowCount,
                      const DecodeOptions& options = {}) const;
  std::optional<ErrorCode> catchReadError(const std::filesystem::path& path) const;
};

// Runs a test for each output format.
class OutputFormatTest : public IoTest, public testing::WithParamInterface<OutputFormat> {
 protected:
  // Returns a gradient of a depth that the format holds.
  static cv::Mat createImage(cv::Size size = {96, 64});
};

std::string getFormatName(OutputFormat format);

// Red rises to the right and green downward, so that no flip or rotation maps the image onto itself.
cv::Mat createGradient(cv::Size size = {96, 64}, int depth = CV_8U);
cv::Mat createNoise(cv::Size size, int type, int seed = 1);
// These compare images of any two depths, in 8-bit levels.
double measureMeanError(const cv::Mat& actual, const cv::Mat& expected);
double measureMaxError(const cv::Mat& actual, const cv::Mat& expected);

Bytes readFileBytes(const std::filesystem::path& path);
// Returns the standard output; a failure of the program fails the test.
std::string runProgram(const std::vector<std::string>& arguments);
// Returns the file's tags by name, with numeric values.
std::map<std::string, std::string> readWithExiftool(const std::filesystem::path& path);

}  // namespace cyclora
