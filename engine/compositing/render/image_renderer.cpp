#include "compositing/render/image_renderer.hpp"

#include <algorithm>
#include <climits>
#include <cmath>
#include <future>

#include "compositing/render/band_blender.hpp"
#include "compositing/render/render_progress.hpp"
#include "compositing/render/render_schedule.hpp"
#include "compositing/render/stack_tasks.hpp"
#include "compositing/render/tile_mesh.hpp"
#include "core/parallel.hpp"
#include "io/image_limits.hpp"

namespace cyclora {
namespace {

// The stacks that are being rendered take at most this share of the memory budget, unless it is a single one.
constexpr double kStackBudgetShare = 0.7;
// Typical: the maps, plan and tile buffers of a stack, and the rows in the window of each of its frames.
constexpr double kStackRendererBytes = 4 << 20;
constexpr double kWindowRowCount = 256;
// One band takes at most this share of the memory budget, unless it has the fewest rows.
constexpr double kBandBudgetShare = 1.0 / 64;
constexpr int kMinBandRowCount = 8;
constexpr int kMaxBandRowCount = 512;
// No stack starts while more than this is complete and unwritten, which bounds the temporary file.
constexpr double kMaxBacklogBytes = 256 << 20;
// The time to decode a source pixel, and to blend an output pixel, relative to resampling one.
constexpr double kDecodingCost = 0.25;
constexpr double kBlendingCost = 0.15;
// A seam is about this much longer than a square's border, and the tiles along it have two weighted layers.
constexpr double kSeamLengthFactor = 1.5;

double estimateResamplingShare(const RenderPlan& plan, double writingCost) {
  double sourcePixelCount = 0;
  double frameCount = 0;
  for (const FrameStack& stack : plan.alignment.stacks) {
    for (const AlignedFrame& frame : stack.frames) {
      sourcePixelCount +=
          frame.camera.size.area() / measureFrameScale(plan.alignment, frame.camera, plan.layout);
      ++frameCount;
    }
  }
  const double resamplingCost =
      frameCount / static_cast<double>(plan.alignment.stacks.size()) +
      kDecodingCost * sourcePixelCount / static_cast<double>(countPixels(plan.layout.geometry.size));
  return resamplingCost / (resamplingCost + kBlendingCost + writingCost);
}

// Some decoders, such as that of a progressive JPEG, hold a whole frame.
int countAffordableThreads(const RenderPlan& plan, const JobContext& context) {
  if (plan.sourceChoice == SourceChoice::ProxyOnly) return context.getEnvironment().threadCount;
  std::vector<double> stackBytes(plan.alignment.stacks.size(), kStackRendererBytes);
  runInParallel(context, static_cast<int>(stackBytes.size()), [&](int stack) {
    for (const AlignedFrame& frame : plan.alignment.stacks[stack].frames) {
      const ImageInfo info = readImageInfo(frame.path, context);
      stackBytes[stack] += static_cast<double>(estimateReaderBytes(info)) +
                           kWindowRowCount * info.storedSize.width * 3 * info.bitDepth / CHAR_BIT;
    }
  });
  const double budgetBytes =
      kStackBudgetShare * static_cast<double>(context.getEnvironment().memoryBudgetBytes);
  return std::max(1, cvFloor(budgetBytes / *std::max_element(stackBytes.begin(), stackBytes.end())));
}

// Returns a power of two, so that a band holds whole rows of tiles and of JPEG blocks, or divides them.
int chooseBandRowCount(double rowBytes, const JobContext& context) {
  const double budgetBytes =
      kBandBudgetShare * static_cast<double>(context.getEnvironment().memoryBudgetBytes);
  int rowCount = kMaxBandRowCount;
  while (rowCount > kMinBandRowCount && rowCount * rowBytes > budgetBytes) rowCount /= 2;
  return rowCount;
}

std::vector<int> listFirstRows(const std::vector<StackTask>& tasks) {
  std::vector<int> firstRows;
  for (const StackTask& task : tasks) firstRows.push_back(task.firstRow);
  return firstRows;
}

class ImageRenderer {
 public:
  ImageRenderer(const RenderPlan& plan, const RenderTarget& target, const JobContext& context)
      : plan_(plan),
        target_(target),
        context_(context),
        size_(plan.layout.geometry.size),
        bandRowCount_(chooseBandRowCount(getRowBytes(), context)),
        store_(size_, CV_MAT_DEPTH(target.type), target.spillDirectory),
        tasks_(planStackTasks(plan.layout, store_.getGridSize(), context.getEnvironment().threadCount)),
        // The writer waits for a whole band, so a smaller backlog would block both sides.
        schedule_(listFirstRows(tasks_), size_.height,
                  bandRowCount_ + cvFloor(kMaxBacklogBytes / getRowBytes())),
        progress_(context, estimateResamplingShare(plan, target.writingCost)) {}

  void renderImage() {
    const int maxThreadCount = countAffordableThreads(plan_, context_);
    std::future<void> writing =
        std::async(std::launch::async, [this] { abortOnFailure([this] { writeBands(); }); });
    abortOnFailure([&] {
      runInParallel(context_, static_cast<int>(tasks_.size()), [this](int task) { runTask(task); },
                    {.maxThreadCount = maxThreadCount, .hasLongItems = true});
      progress_.beginSaving();
    });
    writing.get();
  }

 private:
  double getRowBytes() const { return 1.0 * size_.width * CV_ELEM_SIZE(target_.type); }

  // The other side then stops without an error of its own.
  void abortOnFailure(const std::function<void()>& work) {
    try {
      work();
    } catch (...) {
      schedule_.abort();
      throw;
    }
  }

  void runTask(int taskIndex) {
    if (!schedule_.waitForWriter()) return;
    const StackTask& task = tasks_[taskIndex];
    renderStack(plan_, task.stackIndex, task.tileAreas, store_, context_,
                [&](double share) { progress_.addResampledShare(share * task.workShare); });
    schedule_.markTaskFinished(taskIndex);
  }

  // One band is blended while the one before it is encoded and written, which is partly serial.
  void writeBands() {
    cv::Mat blendedBand;
    cv::Mat writtenBand;
    std::future<void> encoding;
    for (int top = 0; top < size_.height; top += bandRowCount_) {
      const int bottom = std::min(top + bandRowCount_, size_.height);
      if (!schedule_.waitForRows(bottom)) return;
      blendedBand.create(bottom - top, size_.width, target_.type);
      blendBand(store_, top, blendedBand, context_);
      schedule_.markRowsWritten(bottom);
      if (encoding.valid()) encoding.get();
      std::swap(blendedBand, writtenBand);
      encoding = std::async(std::launch::async, [&] {
        target_.writeBand(writtenBand);
        progress_.addWrittenShare(static_cast<double>(writtenBand.rows) / size_.height);
      });
    }
    encoding.get();
  }

  const RenderPlan& plan_;
  const RenderTarget& target_;
  const JobContext& context_;
  const cv::Size size_;
  const int bandRowCount_;
  TileStore store_;
  const std::vector<StackTask> tasks_;
  RenderSchedule schedule_;
  RenderProgress progress_;
};

}  // namespace

void renderImage(const RenderPlan& plan, const RenderTarget& target, const JobContext& context) {
  ImageRenderer(plan, target, context).renderImage();
}

std::int64_t estimateSpillBytes(const OutputLayout& layout, std::int64_t coveredPixelCount, int depth) {
  const auto pixelCount = static_cast<double>(coveredPixelCount);
  const double colorBytes = CV_ELEM_SIZE(CV_MAKETYPE(depth, 3));
  const double borderLengthPx =
      kSeamLengthFactor * 4 * std::sqrt(pixelCount * static_cast<double>(layout.footprints.size()));
  return std::llround(pixelCount * colorBytes + borderLengthPx * kTileSizePx * (colorBytes + sizeof(ushort)));
}

}  // namespace cyclora
