#include <sys/stat.h>

#include <opencv2/imgproc.hpp>

#include "io/image_limits.hpp"
#include "io/row_readers.hpp"
#include "tests/io/dng_builder.hpp"
#include "tests/io/io_test.hpp"

namespace cyclora {
namespace {

using ImageReaderTest = IoTest;

// Fails as OpenCV's own allocator does without memory.
struct FailingAllocator : cv::MatAllocator {
  cv::UMatData* allocate(int, const int*, int, void*, std::size_t*, cv::AccessFlag,
                         cv::UMatUsageFlags) const override {
    CV_Error(cv::Error::StsNoMem, "Failed to allocate");
  }
  bool allocate(cv::UMatData*, cv::AccessFlag, cv::UMatUsageFlags) const override { return false; }
  void deallocate(cv::UMatData*) const override {}
};

TEST_F(ImageReaderTest, AppliesEachOrientationAsExifDefinesIt) {
  const cv::Mat1b stored = (cv::Mat1b(2, 3) << 1, 2, 3, 4, 5, 6);
  const std::vector<Bytes> expectedPixels = {{1, 2, 3, 4, 5, 6}, {3, 2, 1, 6, 5, 4}, {6, 5, 4, 3, 2, 1},
                                             {4, 5, 6, 1, 2, 3}, {1, 4, 2, 5, 3, 6}, {4, 1, 5, 2, 6, 3},
                                             {6, 3, 5, 2, 4, 1}, {3, 6, 2, 5, 1, 4}};

  for (int orientation = 1; orientation <= 8; ++orientation) {
    const cv::Mat1b upright = applyOrientation(stored, orientation);
    EXPECT_EQ(Bytes(upright.begin(), upright.end()), expectedPixels[orientation - 1]) << orientation;
  }
}

TEST_F(ImageReaderTest, TransformAgreesWithEachOrientation) {
  const cv::Mat stored = createNoise({7, 5}, CV_8UC3);

  for (int orientation = 1; orientation <= 8; ++orientation) {
    cv::Mat warped;
    cv::warpAffine(stored, warped, getUprightToStoredTransform(stored.size(), orientation),
                   getUprightSize({.storedSize = stored.size(), .orientation = orientation}),
                   cv::WARP_INVERSE_MAP);
    EXPECT_EQ(measureMaxError(warped, applyOrientation(stored, orientation)), 0) << orientation;
  }
}

TEST_F(ImageReaderTest, RefusesAMissingFile) {
  EXPECT_EQ(catchReadError(directory / "missing.jpg"), ErrorCode::FileNotFound);
}

TEST_F(ImageReaderTest, RefusesAnEmptyFile) {
  EXPECT_EQ(catchReadError(writeBytes("empty.jpg", {})), ErrorCode::EmptyFile);
}

TEST_F(ImageReaderTest, RefusesTextWithAnImageExtension) {
  EXPECT_EQ(catchReadError(writeBytes("notes.jpg", viewAsBytes("not an image"))),
            ErrorCode::UnsupportedFormat);
}

TEST_F(ImageReaderTest, RefusesAFifoWithoutBlocking) {
  mkfifo((directory / "fifo.jpg").c_str(), 0600);

  EXPECT_EQ(catchReadError(directory / "fifo.jpg"), ErrorCode::UnsupportedFormat);
}

TEST_F(ImageReaderTest, RefusesDimensionsBeyondTheLimits) {
  EXPECT_EQ(catchErrorCode([] { createImageSize(kMaxImageSidePx + 1, 1); }), ErrorCode::ImageTooLarge);
  EXPECT_EQ(catchErrorCode([] { createImageSize(kMaxImageSidePx, kMaxImageSidePx); }),
            ErrorCode::ImageTooLarge);
}

TEST_F(ImageReaderTest, FailedAllocationMeansThatTheImageIsTooLarge) {
  FailingAllocator allocator;
  cv::Mat image;
  cv::MatAllocator* defaultAllocator = cv::Mat::getDefaultAllocator();

  cv::Mat::setDefaultAllocator(&allocator);
  const auto code = catchErrorCode([&] { allocateImage(image, {64, 64}, CV_8UC3); });
  cv::Mat::setDefaultAllocator(defaultAllocator);

  EXPECT_EQ(code, ErrorCode::ImageTooLarge);
}

TEST_F(ImageReaderTest, RefusesToReadPastTheLastRow) {
  const auto reader = openRowReader(writeTestImage(createGradient({8, 8})), {}, context);
  cv::Mat band(9, 8, CV_8UC3);

  EXPECT_EQ(catchErrorCode([&] { reader->readRows(band); }), ErrorCode::Internal);
}

TEST_F(ImageReaderTest, KeepsReadingAFileThatIsDeleted) {
  const auto path = writeTestImage(createGradient(), {.format = OutputFormat::Png});
  const auto reader = openRowReader(path, {}, context);
  cv::Mat image(reader->getSize(), reader->getType());

  std::filesystem::remove(path);
  reader->readRows(image);

  EXPECT_EQ(measureMaxError(image, createGradient()), 0);
}

TEST_F(ImageReaderTest, CorruptedFileDecodesOrGivesAnEngineError) {
  const std::vector<Bytes> files = {
      readFileBytes(writeTestImage(createGradient())),
      readFileBytes(writeTestImage(createGradient(), {.format = OutputFormat::Png})),
      readFileBytes(writeTestImage(createGradient({8, 8}, CV_16U), {.format = OutputFormat::Tiff16})),
      buildDng(createNoise({32, 32}, CV_16UC1), {{TiffTag::OpcodeList2, buildGainRamp(1, 2)}})};
  cv::RNG random(1);

  for (int trial = 0; trial < 400; ++trial) {
    Bytes file = files[trial % files.size()];
    for (int count = 0; count < 3; ++count) file[random(std::min<unsigned>(file.size(), 1400))] = random(256);
    const auto path = writeBytes("corrupted", file);
    EXPECT_NE(catchErrorCode([&] { readImage(path, {.reduction = 2}); }), ErrorCode::Internal) << trial;
  }
}

}  // namespace
}  // namespace cyclora
