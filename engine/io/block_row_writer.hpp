#pragma once

#include <filesystem>
#include <functional>

#include "io/image_writer.hpp"
#include "io/metadata/exif.hpp"
#include "io/output_file.hpp"

namespace cyclora {

// What every format embeds.
struct OutputMetadata {
  Exif exif;
  // Empty if the image has no panorama geometry.
  std::string xmp;
  ByteSpan iccProfile;
};

OutputMetadata buildOutputMetadata(const WriteOptions& options);

// Regroups bands of any height for an encoder that takes whole blocks of rows.
class BlockRowWriter : public RowSink {
 public:
  void writeRows(const cv::Mat& band) final;
  void finish() final;

 protected:
  // Bands of fewer than `minBlockCount` blocks are buffered, so that every thread has a block.
  BlockRowWriter(const std::filesystem::path& path, const WriteOptions& options, int blockRowCount,
                 int minBlockCount, JobContext context);

  // Calls `encodeBlock` in parallel for each block of `rows`, and appends the results to the file in order.
  void appendEncodedBlocks(const cv::Mat& rows,
                           const std::function<Bytes(const cv::Mat& block, int index)>& encodeBlock);

  const WriteOptions options_;
  const int blockRowCount_;
  const JobContext context_;
  OutputFile file_;

 private:
  // Receives whole blocks, in order; only the image's last block is shorter.
  virtual void encodeBlocks(int firstRow, const cv::Mat& rows) = 0;
  virtual void writeTrailer() = 0;
  void encodeNextRows(const cv::Mat& rows);

  int minRowCount_;
  int encodedRowCount_ = 0;
  cv::Mat buffer_;
  int bufferedRowCount_ = 0;
};

}  // namespace cyclora
